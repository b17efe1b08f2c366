import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BackupOverview } from '../src/components/backup/BackupOverview.jsx';
import { EmptyState } from '../src/components/ui/EmptyState.jsx';
import { QueryView } from '../src/components/ui/QueryView.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';
import { useBackupDetails } from '../src/state/sync/status.js';

export default function BackupScreen() {
  const { t } = useTranslation();
  const query = useBackupDetails();
  return (
    <Screen>
      <ScreenHeader title={t('sync.title')} />
      <QueryView query={query}>
        {(details) =>
          details.summary.ownerId ? (
            <BackupOverview {...details} />
          ) : (
            <EmptyState
              icon="cloud-upload"
              title={t('sync.record.local')}
              message={t('sync.invitation')}
              action={{ label: t('sync.signIn'), onPress: () => router.navigate('/sign-in') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
