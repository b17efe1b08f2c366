import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../state/queries.js';
import { useIsSignedIn } from '../../state/session.js';
import { EmptyState } from '../ui/EmptyState.jsx';
import { navigateBack } from '../ui/navigateBack.js';
import { Screen } from '../ui/Screen.jsx';
import { ScreenHeader } from '../ui/ScreenHeader.jsx';

/** A screen that needs the network and an account. Sign-in resumes at `resumePath`. */
export function RoomGate({ title, resumePath, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  if (isOnline && !isSignedIn) {
    return <Redirect href={{ pathname: '/sign-in', params: { next: resumePath } }} />;
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      {isOnline ? (
        children
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('common.offline.title')}
          message={t('rooms.needsNetwork')}
          action={{ label: t('rooms.useOnePhone'), onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}
