// The bottom tab bar. It gives way to detail screens and to the Items tab's own bars.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomBar } from '@/components/BottomBar';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/layout';
import { useItemsState } from '@/context/ItemsStoreContext';
import { createThemedStyles } from '@/context/ThemeContext';

const TABS = [
  { routeName: 'Calculator', titleKey: 'calculator.title', icon: 'pricetag' },
  { routeName: 'Items', titleKey: 'items.title', icon: 'images' },
  { routeName: 'Quotes', titleKey: 'quotes.title', icon: 'document-text' },
  { routeName: 'BigCalc', titleKey: 'bigCalc.title', icon: 'calculator' },
];

function Tab({ titleKey, icon, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={t(titleKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedPill]} collapsable={false}>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
      </View>
      <AppText variant={isSelected ? 'smallStrong' : 'small'} color={color} isCompact>
        {t(titleKey)}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const currentRouteName = state.routes[state.index].name;
  const hasItemsBar = useItemsState(
    ({ selectedItemIds, editingItemId }) => selectedItemIds !== null || editingItemId !== null,
  );
  const isTabRoute = TABS.some(({ routeName }) => routeName === currentRouteName);
  if (!isTabRoute || (currentRouteName === 'Items' && hasItemsBar)) return null;

  return (
    <BottomBar style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, ...tab }) => (
          <Tab
            key={routeName}
            isSelected={routeName === currentRouteName}
            onPress={() => navigation.navigate(routeName)}
            {...tab}
          />
        ))}
      </View>
    </BottomBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingHorizontal: 0, paddingVertical: 0 },
  tabs: { flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  iconPill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.primaryContainer },
}));
