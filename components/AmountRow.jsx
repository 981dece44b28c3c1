// A label with its amount at the right edge.
import { View } from 'react-native';

import { createThemedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { LabelledValue } from './LabelledValue';
import { Row } from './Row';

export function AmountRow({ label, detail, amountText, markerColor, variant = 'body', color }) {
  const styles = useStyles();
  const labelView = (
    <Row>
      {markerColor && <View style={[styles.marker, { backgroundColor: markerColor }]} />}
      <AppText variant={variant} color={color} style={styles.labelText}>
        {label}
        {detail && (
          <AppText variant="caption" color="textSecondary">
            {`  ${detail}`}
          </AppText>
        )}
      </AppText>
    </Row>
  );
  return (
    <LabelledValue label={labelView} accessible role="group" aria-label={`${label} ${amountText}`}>
      <AppText variant={variant} color={color} isNumeric>
        {amountText}
      </AppText>
    </LabelledValue>
  );
}

const useStyles = createThemedStyles((colors) => ({
  labelText: { flexShrink: 1 },
  // The outline keeps the darkest marker visible on the dark theme's card.
  marker: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.accentButton,
  },
}));
