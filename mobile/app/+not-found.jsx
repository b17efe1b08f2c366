import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../src/components/ui/EmptyState.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';

export default function UnknownLinkScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="link-outline"
        title={t('common.unknownLink.title')}
        message={t('common.unknownLink.message')}
        action={{ label: t('common.unknownLink.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
