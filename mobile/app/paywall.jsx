import { useTranslation } from 'react-i18next';
import { EmptyState } from '../src/components/ui/EmptyState.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';

export default function PaywallScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('pro.title')} />
      <EmptyState icon="sparkles" title={t('pro.unlimitedQuestions')} />
    </Screen>
  );
}
