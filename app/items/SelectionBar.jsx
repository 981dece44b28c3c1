// The batch actions of select mode.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { useItemsState } from '@/context/ItemsStoreContext';
import { useActionRunner } from '@/hooks/useActionRunner';

import { useBatchActions } from './useBatchActions';

const ICON_ACTIONS = [
  { name: 'setStatus', icon: 'flag-outline' },
  { name: 'editTags', icon: 'pricetags-outline' },
  { name: 'setCurrency', icon: 'cash-outline' },
  { name: 'addToQuote', icon: 'documents-outline' },
  { name: 'deleteSelection', icon: 'trash-outline', color: 'error' },
];

export function SelectionBar() {
  const { t } = useTranslation();
  const isEmpty = useItemsState((state) => !state.selectedItemIds?.size);
  const actions = useBatchActions();
  const { runAction, runningActionName } = useActionRunner();
  const getActionProps = (name) => ({
    disabled: isEmpty,
    onPress: () => runAction(name, actions[name]),
  });

  return (
    <BottomBar style={styles.bar}>
      <View style={styles.iconActions}>
        {ICON_ACTIONS.map(({ name, icon, color = 'primary' }) => (
          <Touchable
            key={name}
            aria-label={t(`selection.${name}`)}
            style={styles.iconAction}
            {...getActionProps(name)}
          >
            <Icon name={icon} size={22} color={color} />
            <AppText variant="small" color={color} isCompact style={styles.iconLabel}>
              {t(`selection.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Row>
        <Button
          label={t('pricing.withMarkup')}
          variant="secondary"
          isCompact
          style={styles.button}
          {...getActionProps('priceWithMarkup')}
        />
        <Button
          label={t('quotes.new')}
          isBusy={runningActionName === 'createQuote'}
          isCompact
          style={styles.button}
          {...getActionProps('createQuote')}
        />
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.sm },
  iconActions: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  iconAction: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
  },
  iconLabel: { textAlign: 'center' },
  button: { flexGrow: 1, flexShrink: 1 },
});
