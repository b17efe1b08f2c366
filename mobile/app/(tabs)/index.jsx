import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AskPanel } from '../../src/components/ask/AskPanel.jsx';
import { QuotaBadge } from '../../src/components/ask/QuotaBadge.jsx';
import { IconButton } from '../../src/components/ui/IconButton.jsx';
import { Screen } from '../../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader.jsx';

export default function AskTab() {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <ScreenHeader isTab title={t('common.tabs.ask')}>
        <QuotaBadge />
        <IconButton
          icon="time-outline"
          label={t('ask.history.title')}
          onPress={() => router.navigate('/history')}
        />
      </ScreenHeader>
      <AskPanel />
    </Screen>
  );
}
