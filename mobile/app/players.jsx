import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PlayerList } from '../src/components/players/PlayerList.jsx';
import { EmptyState } from '../src/components/ui/EmptyState.jsx';
import { QueryView } from '../src/components/ui/QueryView.jsx';
import { Screen } from '../src/components/ui/Screen.jsx';
import { ScreenHeader } from '../src/components/ui/ScreenHeader.jsx';
import { usePlayers } from '../src/state/plays/players.js';

export default function PlayersScreen() {
  const { t } = useTranslation();
  const query = usePlayers();
  return (
    <Screen>
      <ScreenHeader title={t('plays.players.title')} />
      <QueryView query={query}>
        {(players) =>
          players.length > 0 ? (
            <PlayerList players={players} />
          ) : (
            <EmptyState
              icon="people"
              title={t('plays.players.emptyTitle')}
              message={t('plays.players.emptyMessage')}
              action={{
                icon: 'add',
                label: t('plays.logPlay'),
                onPress: () => router.navigate('/play/new'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
