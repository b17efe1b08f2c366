import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getGameWebUrl, isCustomGameId } from '../../lib/games.js';
import { spacing } from '../../theme/index.js';
import { CatalogCredit } from '../games/CatalogCredit.jsx';
import { GamePlaysSection } from '../plays/GamePlaysSection.jsx';
import { GameRulebooks } from '../rulebooks/GameRulebooks.jsx';
import { SectionHeader } from '../ui/SectionHeader.jsx';
import { CustomGameNotice } from './CustomGameNotice.jsx';
import { DeleteGameButton } from './DeleteGameButton.jsx';
import { GameDescription } from './GameDescription.jsx';
import { GamePhotos } from './GamePhotos.jsx';
import { GameStats } from './GameStats.jsx';

/** Everything below the hero of a game's page. */
export function GameSections({ game, catalogQuery }) {
  const { t } = useTranslation();
  const isCustom = isCustomGameId(game.id);
  return (
    <>
      {isCustom ? (
        <CustomGameNotice game={game} />
      ) : (
        <>
          <GameStats game={game} />
          <GameDescription game={game} catalogQuery={catalogQuery} />
          <GamePhotos gameId={game.id} />
        </>
      )}
      <View style={styles.section}>
        <SectionHeader title={t('rulebooks.title')} />
        <GameRulebooks gameId={game.id} />
      </View>
      <GamePlaysSection gameId={game.id} />
      {isCustom ? (
        <DeleteGameButton game={game} />
      ) : (
        <CatalogCredit games={[game]} url={getGameWebUrl(game.id)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
