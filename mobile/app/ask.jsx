import { useTranslation } from 'react-i18next';
import { AskPanel } from '../src/components/ask/AskPanel.jsx';
import { QuotaBadge } from '../src/components/ask/QuotaBadge.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';

/** The conversation above a game page or the counter, to which Back returns. */
export default function AskScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.ask')}>
        <QuotaBadge />
      </ScreenHeader>
      <AskPanel />
    </Screen>
  );
}
