// Adds a line or, given its position, edits one.
// It closes with { line, index }, where a null line removes it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormField } from '@/components/fields/FormField';
import { IconButton } from '@/components/IconButton';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { Columns, Row } from '@/components/Row';
import { useFormatter } from '@/context/LocaleContext';
import { applyLineChanges, createLineSchemas, formatLineFields } from '@/domain/quoteLines';
import { useSchemaForm } from '@/hooks/useSchemaForm';

function PositionStepper({ index, lineCount, onChange }) {
  const { t } = useTranslation();
  return (
    <Row>
      <AppText color="textSecondary" style={styles.positionText}>
        {t('lines.position', { lineNumber: index + 1, lineCount })}
      </AppText>
      <IconButton
        label={t('lines.moveUp')}
        icon="arrow-up"
        background="primaryContainer"
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <IconButton
        label={t('lines.moveDown')}
        icon="arrow-down"
        background="primaryContainer"
        disabled={index === lineCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}

export function LineSheet({ line, currency, position, onClose }) {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatter();
  const [index, setIndex] = useState(position?.index);
  const initialValues = formatLineFields(line, decimalSeparator, currency);
  const listEditedNames = (values) =>
    Object.keys(values).filter((name) => values[name] !== initialValues[name]);
  const form = useSchemaForm(initialValues, (values) =>
    createLineSchemas(decimalSeparator, currency, listEditedNames(values)),
  );

  function submitLine() {
    const submission = form.submitValues();
    if (!submission) return;
    const changes = listEditedNames(submission.values).map((name) => [name, submission.data[name]]);
    onClose({ line: applyLineChanges(line, Object.fromEntries(changes)), index });
  }

  return (
    <BottomSheet
      title={t(position ? 'lines.edit' : 'lines.new')}
      hasChanges={form.hasChanges || index !== position?.index}
    >
      <FormField form={form} name="description" />
      <Columns>
        <FormField form={form} name="quantity" isNumeric />
        <FormField form={form} name="unitPrice" isNumeric placeholder="—" unit={currency} />
      </Columns>
      <FormField form={form} name="unitCost" isNumeric placeholder="—" unit={currency} />
      {position?.lineCount > 1 && (
        <PositionStepper index={index} lineCount={position.lineCount} onChange={setIndex} />
      )}
      <Columns>
        {position && (
          <Button
            label={t('lines.remove')}
            icon="trash-outline"
            variant="danger"
            onPress={() => onClose({ line: null })}
          />
        )}
        <Button label={t(position ? 'common.done' : 'common.add')} onPress={submitLine} />
      </Columns>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  positionText: { flex: 1 },
});
