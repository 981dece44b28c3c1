// The keys. Their names are the keys of reduceKeypad.
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { useFormatter } from '@/context/LocaleContext';
import { createThemedStyles, useColors } from '@/context/ThemeContext';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';

const BASIC_ROWS = [
  ['clear', 'parenthesis', 'percent', 'divide'],
  ['7', '8', '9', 'multiply'],
  ['4', '5', '6', 'subtract'],
  ['1', '2', '3', 'add'],
  ['0', 'decimalPoint', 'backspace', 'equals'],
];
const SCIENTIFIC_ROWS = [
  ['sin', 'cos', 'tan', 'ln', 'log'],
  ['squareRoot', 'power', 'pi', 'e', 'inverse'],
];
const INVERSE_KEYS = {
  sin: 'asin',
  cos: 'acos',
  tan: 'atan',
  ln: 'powerOfE',
  log: 'powerOfTen',
  squareRoot: 'square',
};
const OPERATOR_SYMBOLS = {
  clear: 'AC',
  parenthesis: '( )',
  percent: '%',
  divide: '÷',
  multiply: '×',
  subtract: '−',
  add: '+',
};
const SCIENTIFIC_SYMBOLS = {
  squareRoot: '√',
  power: 'xʸ',
  pi: 'π',
  inverse: 'INV',
  powerOfE: 'eˣ',
  powerOfTen: '10ˣ',
  square: 'x²',
};

// The gap between keys is padding inside their targets, so no touch falls between two keys.
function Key({ name, symbol, background, color, fontSizeRatio = 1, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isSmallWindow = useIsSmallWindow();
  const fontSize = Math.min(Math.max(useWindowDimensions().height / 28, 24), 42) * fontSizeRatio;
  return (
    <Touchable
      aria-label={/^\d$/.test(name) ? name : t(`bigCalc.keys.${name}`)}
      style={[styles.target, { padding: isSmallWindow ? 2 : 4 }]}
      {...props}
    >
      <View style={[styles.key, { backgroundColor: colors[background] }]}>
        {name === 'backspace' ? (
          <Icon name="backspace-outline" size={fontSize * 0.9} />
        ) : (
          <AppText variant="key" color={color} maxFontSizeMultiplier={1} style={{ fontSize }}>
            {symbol}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

function getBasicKeyProps(name, decimalSeparator) {
  if (name === 'equals') return { symbol: '=', background: 'result', color: 'onAccent' };
  if (name in OPERATOR_SYMBOLS) {
    return { symbol: OPERATOR_SYMBOLS[name], background: 'primaryContainer', color: 'primary' };
  }
  return { symbol: name === 'decimalPoint' ? decimalSeparator : name, background: 'surface' };
}

export const BasicKeys = memo(function BasicKeys({ onPressKey }) {
  const styles = useStyles();
  const { decimalSeparator } = useFormatter();
  return BASIC_ROWS.map((names) => (
    <View key={names[0]} style={[styles.row, styles.basicRow]}>
      {names.map((name) => (
        <Key
          key={name}
          name={name}
          onPress={() => onPressKey(name)}
          {...getBasicKeyProps(name, decimalSeparator)}
        />
      ))}
    </View>
  ));
});

export const ScientificKeys = memo(function ScientificKeys({ onPressKey }) {
  const styles = useStyles();
  const [isInverse, setIsInverse] = useState(false);

  function renderKey(baseName) {
    const name = (isInverse && INVERSE_KEYS[baseName]) || baseName;
    const isToggle = name === 'inverse';
    const isActive = isToggle && isInverse;
    return (
      <Key
        key={baseName}
        name={name}
        symbol={SCIENTIFIC_SYMBOLS[name] ?? name}
        fontSizeRatio={0.64}
        background={isActive ? 'primary' : undefined}
        color={isActive ? 'onPrimary' : 'primary'}
        aria-selected={isActive}
        onPress={() => (isToggle ? setIsInverse(!isInverse) : onPressKey(name))}
      />
    );
  }

  return SCIENTIFIC_ROWS.map((names) => (
    <View key={names[0]} style={styles.row}>
      {names.map(renderKey)}
    </View>
  ));
});

const useStyles = createThemedStyles(() => ({
  row: { flexDirection: 'row', height: MIN_TOUCH_SIZE },
  basicRow: { flexGrow: 0.8 },
  target: { flex: 1 },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.panel },
}));
