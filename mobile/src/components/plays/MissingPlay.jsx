import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState.jsx';
import { useOpenLog } from './useOpenLog.js';

export function MissingPlay() {
  const { t } = useTranslation();
  const openLog = useOpenLog();
  return (
    <EmptyState
      icon="journal-outline"
      title={t('plays.missing.title')}
      message={t('plays.missing.message')}
      action={{ label: t('plays.openLog'), onPress: () => openLog() }}
    />
  );
}
