import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow.jsx';
import { useTierText } from './useTierText.js';

export function ProRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="sparkles-outline"
      title={t('pro.title')}
      value={useTierText()}
      onPress={() => router.navigate('/paywall')}
    />
  );
}
