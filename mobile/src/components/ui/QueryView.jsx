import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.jsx';
import { ErrorState } from './ErrorState.jsx';
import { ListSkeleton } from './ListSkeleton.jsx';

/** Renders `children(data)` once `query` has data, and its offline, error or loading state before. */
export function QueryView({ query, skeleton = <ListSkeleton />, offlineMessage, children }) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        message={offlineMessage ?? t('common.offline.message')}
      />
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
