import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { useOpenAsk } from '../ask/useOpenAsk.js';
import { MusicAction } from '../music/MusicAction.jsx';
import { Button } from '../ui/Button.jsx';
import { usePushRoute } from '../ui/usePushRoute.js';
import { CollectionAction } from './CollectionAction.jsx';
import { GameAction } from './GameAction.jsx';
import { WishlistAction } from './WishlistAction.jsx';

export function GameActions({ game }) {
  const { t } = useTranslation();
  const pushRoute = usePushRoute();
  const openAsk = useOpenAsk();
  return (
    <>
      <View style={styles.row}>
        <CollectionAction game={game} />
        <WishlistAction game={game} />
        <MusicAction game={game} />
        <GameAction
          icon="create-outline"
          label={t('games.page.logPlay')}
          onPress={() => pushRoute({ pathname: '/play/new', params: { gameId: game.id } })}
        />
      </View>
      <Button
        icon="chatbubble-ellipses"
        label={t('games.page.ask')}
        onPress={() => openAsk(game)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.md },
});
