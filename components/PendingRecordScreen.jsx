// A detail screen whose record is loading, failed to load, or no longer exists.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { FullEmptyState, PendingQueryState } from './EmptyState';
import { DetailScreen } from './Screen';

export function PendingRecordScreen({ title, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DetailScreen title={title}>
      {query.data === null ? (
        <FullEmptyState
          illustration="search"
          title={t('states.deletedTitle')}
          message={t('states.deletedMessage')}
        >
          <Button label={t('states.goBack')} onPress={() => navigation.goBack()} />
        </FullEmptyState>
      ) : (
        <PendingQueryState query={query} />
      )}
    </DetailScreen>
  );
}
