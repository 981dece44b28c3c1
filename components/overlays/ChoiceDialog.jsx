// A question with a button for each answer: choices is [{ value, label, variant }].
// A cancel button follows them unless cancelLabel is null.
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/context/OverlayContext';

import { Button } from '../Button';
import { Dialog } from './Dialog';

function ChoiceDialog({ choices = [], cancelLabel, content, onClose, ...props }) {
  const { t } = useTranslation();
  const cancelDialog = () => onClose();
  const actions = (
    <>
      {choices.map(({ value, ...buttonProps }) => (
        <Button key={buttonProps.label} isCompact onPress={() => onClose(value)} {...buttonProps} />
      ))}
      {cancelLabel !== null && (
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant={choices.length === 0 ? 'primary' : 'plain'}
          isCompact
          onPress={cancelDialog}
        />
      )}
    </>
  );
  return (
    <Dialog actions={actions} onCancel={cancelDialog} {...props}>
      {content}
    </Dialog>
  );
}

/** askChoice resolves to the chosen value and confirmAction to true, or both to undefined. */
export function useChoiceDialog() {
  const { showOverlay } = useOverlays();
  const askChoice = (props) => showOverlay(ChoiceDialog, props);
  const confirmAction = ({ confirmLabel, isDestructive, ...props }) =>
    askChoice({
      ...props,
      choices: [
        { value: true, label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' },
      ],
    });
  return { askChoice, confirmAction };
}
