import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EarlyAccessCard } from '../src/components/pro/EarlyAccessCard.jsx';
import { AboutCard } from '../src/components/profile/AboutCard.jsx';
import { PreferencesCard } from '../src/components/profile/PreferencesCard.jsx';
import { ListRow } from '../src/components/ui/ListRow.jsx';
import { RowCard } from '../src/components/ui/RowCard.jsx';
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
        <RowCard title={t('profile.settings.data')}>
          <ListRow
            icon="people-outline"
            title={t('plays.players.title')}
            onPress={() => router.navigate('/players')}
          />
          <ListRow
            icon="swap-vertical-outline"
            title={t('transfer.title')}
            onPress={() => router.navigate('/import-export')}
          />
        </RowCard>
        <EarlyAccessCard />
        <AboutCard />
      </ScrollBody>
    </Screen>
  );
}
