// What a screen or list shows in place of content: empty, no results, loading or failed.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useColors } from '@/context/ThemeContext';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';

import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration } from './Illustration';

/** children are the buttons that get the user out of the state. */
export function EmptyState({ illustration, title, message, children }) {
  const isSmallWindow = useIsSmallWindow();
  return (
    <View style={styles.state}>
      <Illustration name={illustration} size={isSmallWindow ? 96 : 152} />
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** An EmptyState that fills a screen, and scrolls when its text is large. */
export function FullEmptyState(props) {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

export function NoResultsState({ onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('states.noResultsTitle')}
      message={t('states.noResultsMessage')}
    >
      <Button label={t('states.showAll')} variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}

/** The state of a useDatabaseQuery that has no data: loading, or failed with a retry. */
export function PendingQueryState({ query }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (!query.error) {
    return (
      <View style={styles.state}>
        <ActivityIndicator size="large" color={colors.primary} aria-label={t('states.loading')} />
      </View>
    );
  }
  return (
    <FullEmptyState
      illustration="error"
      title={t('states.loadFailedTitle')}
      message={t('errors.loadFailed')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={query.reloadData} />
    </FullEmptyState>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { minWidth: 180, gap: spacing.sm, marginTop: spacing.sm },
});
