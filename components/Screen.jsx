// The green header over a rounded panel that every screen uses.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function HeaderButton(props) {
  return <IconButton color="onHeader" {...props} />;
}

/** `isWide` lets the content use the full width of a tablet. */
export function Screen({ title, leading, actions, footer, isWide, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const height = useIsSmallWindow() ? 48 : 60;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={sideInsets}>
        <View style={[styles.header, { height }, leading && styles.headerWithLeading]}>
          {leading}
          <AppText
            variant={leading ? 'heading' : 'title'}
            color="onHeader"
            role="heading"
            numberOfLines={1}
            isCompact
            style={styles.title}
          >
            {title}
          </AppText>
          {actions}
        </View>
      </View>
      <View style={[styles.panel, sideInsets]}>
        <View style={[styles.content, !isWide && styles.limitedWidth]}>{children}</View>
        {footer}
      </View>
    </View>
  );
}

/** A tab's screen, with the gear after its own actions. */
export function TabScreen({ actions, showsSettings = true, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      actions={
        <>
          {actions}
          {showsSettings && (
            <HeaderButton
              label={t('settings.title')}
              icon="settings-outline"
              onPress={() => navigation.navigate('Settings')}
            />
          )}
        </>
      }
      {...props}
    />
  );
}

export function DetailScreen({ onBack, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = onBack ?? (() => navigation.goBack());
  return (
    <Screen
      leading={<HeaderButton label={t('common.back')} icon="chevron-back" onPress={goBack} />}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: spacing.sm,
  },
  headerWithLeading: { paddingLeft: spacing.sm, columnGap: 2 },
  title: { flex: 1 },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.background,
  },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
  limitedWidth: { maxWidth: MAX_CONTENT_WIDTH },
}));
