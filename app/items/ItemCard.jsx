// One card of the grid: photo, status, name and price.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SelectionMark } from '@/components/items/SelectionMark';
import { Row } from '@/components/Row';
import { StatusBadge } from '@/components/StatusBadge';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/layout';
import { useItemsState } from '@/context/ItemsStoreContext';
import { useFormatter } from '@/context/LocaleContext';
import { createThemedStyles } from '@/context/ThemeContext';

import { CardPriceField } from './CardPriceField';

export const CARD_MARGIN = 6;

export const ItemCard = memo(function ItemCard({ item, priceEntry, onPress, onLongPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  // This is undefined outside select mode.
  const isSelected = useItemsState((state) => state.selectedItemIds?.has(item.id));
  const isSelecting = isSelected !== undefined;

  return (
    <View style={styles.card}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-label={`${item.name}, ${t(`statuses.${item.status}`)}`}
        aria-checked={isSelected}
        onPress={() => onPress(item.id)}
        onLongPress={() => onLongPress(item.id)}
      >
        <Thumbnail path={item.thumbPath} iconSize={40} style={styles.photo} />
        <StatusBadge status={item.status} style={styles.badge} />
        {isSelecting && <SelectionMark isSelected={isSelected} style={styles.mark} />}
        <Row style={styles.nameRow}>
          <AppText variant="label" numberOfLines={1} style={styles.name}>
            {item.name}
          </AppText>
          {item.quantity > 1 && (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.quantity}
            >
              ×{formatNumber(item.quantity)}
            </AppText>
          )}
        </Row>
      </Touchable>
      {/* The key gives a recycled card a new input, so the focus cannot pass to another item. */}
      <CardPriceField key={item.id} item={item} priceEntry={priceEntry} isEditable={!isSelecting} />
      {isSelected && <View style={styles.selectedRing} />}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    margin: CARD_MARGIN,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  photo: { width: '100%', aspectRatio: 1.3 },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  mark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  nameRow: { gap: spacing.xs, paddingHorizontal: 10, paddingTop: spacing.sm, paddingBottom: 6 },
  name: { flex: 1 },
  quantity: { maxWidth: '60%' },
  selectedRing: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
}));
