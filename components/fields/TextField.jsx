// A labelled field for text or, with `isNumeric`, for a number followed by its unit.
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from '../AppText';
import { AppTextInput } from './AppTextInput';
import { FieldFrame } from './FieldFrame';

// Typing "0.21" passes through "" and "0", so these errors wait until the field loses focus.
const DEFERRED_ERROR_CODES = ['required', 'notPositive'];

const LONG_NUMBER_LENGTH = 10;

// iOS adds a Done bar to its decimal pad only when returnKeyType is set.
const NUMERIC_INPUT_PROPS = { inputMode: 'decimal', returnKeyType: 'done', autoCorrect: false };

function UnitSuffix({ text, unit, variant }) {
  return (
    <View style={styles.unitRow} aria-hidden>
      <AppText variant={variant} numberOfLines={1} style={styles.spacer}>
        {text}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.unit}>
        {unit}
      </AppText>
    </View>
  );
}

export function TextField({
  label,
  accessibilityLabel = label,
  value,
  unit,
  errorCode,
  isNumeric,
  placeholder,
  multiline,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const isErrorDeferred = isFocused && DEFERRED_ERROR_CODES.includes(errorCode);
  const singleLineVariant =
    isNumeric && value.length > LONG_NUMBER_LENGTH ? 'captionStrong' : 'value';

  return (
    <FieldFrame
      label={label}
      isFocused={isFocused}
      errorCode={isErrorDeferred ? undefined : errorCode}
      inputText={value}
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current.focus()}
    >
      <View style={styles.inputArea}>
        {unit && <UnitSuffix text={value || placeholder} unit={unit} variant={singleLineVariant} />}
        <AppTextInput
          ref={inputRef}
          aria-label={accessibilityLabel}
          variant={multiline ? 'body' : singleLineVariant}
          value={value}
          placeholder={placeholder}
          multiline={multiline}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[unit && StyleSheet.absoluteFill, multiline && styles.multiline]}
          {...(isNumeric && NUMERIC_INPUT_PROPS)}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  inputArea: { minHeight: 22, justifyContent: 'center' },
  // An invisible copy of the text pushes the unit to the end of the number.
  unitRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs, overflow: 'hidden' },
  spacer: { flexShrink: 0, opacity: 0 },
  unit: { flexShrink: 1 },
  multiline: { minHeight: 62, maxHeight: 160, textAlignVertical: 'top' },
});
