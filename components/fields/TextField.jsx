// A labelled field for text or, with `isNumeric`, for a number followed by its unit.
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { MAX_FONT_SCALE, textStyles } from '@/constants/typography';
import { useFittedFontSize } from '@/hooks/useFittedFontSize';

import { AppText } from '../AppText';
import { AppTextInput } from './AppTextInput';
import { FieldFrame } from './FieldFrame';

// Typing "0.21" passes through "" and "0", so these errors wait until the field loses focus.
const DEFERRED_ERROR_CODES = ['required', 'notPositive'];

const FONT_SIZE_RANGE = {
  maxFontSize: textStyles.value.fontSize,
  minFontSize: 9,
  maxFontScale: MAX_FONT_SCALE,
};

// A number that has shrunk below this size leaves no room for its unit.
const MIN_UNIT_FONT_SIZE = 13;

// iOS adds a Done bar to its decimal pad only when returnKeyType is set.
const NUMERIC_INPUT_PROPS = { inputMode: 'decimal', returnKeyType: 'done', autoCorrect: false };

function UnitSuffix({ text, unit, fontSize }) {
  return (
    <View style={styles.unitRow} aria-hidden>
      <AppText variant="value" numberOfLines={1} style={[styles.spacer, { fontSize }]}>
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
  const { fontSize, onLayout } = useFittedFontSize(
    isNumeric ? value + (unit ?? '') : '',
    FONT_SIZE_RANGE,
  );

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
      <View style={styles.inputArea} onLayout={onLayout}>
        {unit && (
          <UnitSuffix
            text={value || placeholder}
            unit={fontSize < MIN_UNIT_FONT_SIZE ? '' : unit}
            fontSize={fontSize}
          />
        )}
        <AppTextInput
          ref={inputRef}
          aria-label={accessibilityLabel}
          variant={multiline ? 'body' : 'value'}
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
          style={[unit && StyleSheet.absoluteFill, multiline ? styles.multiline : { fontSize }]}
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
