import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AccountCard } from '../../src/components/account/AccountCard.jsx';
import { BackupRow } from '../../src/components/backup/BackupRow.jsx';
import { CommunityRow } from '../../src/components/community/CommunityRow.jsx';
import { PlayTotalsCard } from '../../src/components/plays/PlayTotalsCard.jsx';
import { AppIconCard } from '../../src/components/pro/AppIconCard.jsx';
import { ProRow } from '../../src/components/pro/ProRow.jsx';
import { CollectionCard } from '../../src/components/profile/CollectionCard.jsx';
import { WishlistCard } from '../../src/components/profile/WishlistCard.jsx';
import { IconButton } from '../../src/components/ui/IconButton.jsx';
import { ListRow } from '../../src/components/ui/ListRow.jsx';
import { RowCard } from '../../src/components/ui/RowCard.jsx';
import { Screen } from '../../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader.jsx';
import { ScrollBody } from '../../src/components/ui/ScrollBody.jsx';

export default function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <ScreenHeader isTab title={t('common.tabs.profile')}>
        <IconButton
          icon="settings-outline"
          label={t('profile.settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </ScreenHeader>
      <ScrollBody>
        <AccountCard />
        <PlayTotalsCard />
        <CollectionCard />
        <WishlistCard />
        <RowCard>
          <BackupRow />
          <CommunityRow />
          <ListRow
            icon="time-outline"
            title={t('profile.history')}
            onPress={() => router.navigate('/history')}
          />
          <ProRow />
        </RowCard>
        <AppIconCard />
      </ScrollBody>
    </Screen>
  );
}
