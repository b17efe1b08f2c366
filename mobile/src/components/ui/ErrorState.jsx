import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError.js';
import { EmptyState } from './EmptyState.jsx';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={describeError(t, error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}
