import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState.jsx';

export function HistoryEmptyState({ isSearching, onClearSearch }) {
  const { t } = useTranslation();
  if (isSearching) {
    return (
      <EmptyState
        icon="search"
        title={t('ask.history.noMatchesTitle')}
        message={t('ask.history.noMatchesMessage')}
        action={{ label: t('ask.history.showAll'), onPress: onClearSearch }}
      />
    );
  }
  return (
    <EmptyState
      icon="time-outline"
      title={t('ask.history.emptyTitle')}
      message={t('ask.history.emptyMessage')}
      action={{ label: t('ask.history.emptyAction'), onPress: () => router.dismissTo('/') }}
    />
  );
}
