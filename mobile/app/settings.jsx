import { useTranslation } from 'react-i18next';
import { AboutCard } from '../src/components/profile/AboutCard.jsx';
import { PreferencesCard } from '../src/components/profile/PreferencesCard.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';
import { ScrollBody } from '../src/components/ui/ScrollBody.jsx';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('profile.settings.title')} />
      <ScrollBody>
        <PreferencesCard />
        <AboutCard />
      </ScrollBody>
    </Screen>
  );
}
