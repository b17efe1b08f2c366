import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LinkedOverview } from '../src/components/community/LinkedOverview.jsx';
import { LinkForm } from '../src/components/community/LinkForm.jsx';
import { EmptyState } from '../src/components/ui/EmptyState.jsx';
import { QueryView } from '../src/components/ui/QueryView.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';
import { useCommunity } from '../src/state/community.js';
import { useIsSignedIn } from '../src/state/session.js';

export default function LinkAccountScreen() {
  const { t } = useTranslation();
  const query = useCommunity({ staleTime: 0 });
  const isSignedIn = useIsSignedIn();

  function renderContent({ isAvailable, account }) {
    if (account) return <LinkedOverview account={account} query={query} />;
    if (!isAvailable) {
      return (
        <EmptyState
          icon="unlink"
          title={t('community.unavailable.title')}
          message={t('community.unavailable.message')}
          action={{
            label: t('community.unavailable.action'),
            onPress: () => router.navigate('/import-export'),
          }}
        />
      );
    }
    if (isSignedIn) return <LinkForm />;
    return (
      <EmptyState
        icon="link"
        title={t('community.form.title')}
        message={t('community.signInMessage')}
        action={{
          label: t('sync.signIn'),
          onPress: () => router.navigate('/sign-in?next=/link-account'),
        }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('community.title')} />
      <QueryView query={query}>{renderContent}</QueryView>
    </Screen>
  );
}
