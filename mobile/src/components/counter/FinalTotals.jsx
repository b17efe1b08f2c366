import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatLife, isPlayerOut } from '../../lib/table/lifeSession.js';
import { useLifeSession } from '../../state/table/counter.js';
import { radii, spacing } from '../../theme/index.js';
import { PlayerSurface } from '../table/PlayerSurface.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Notice } from '../ui/Notice.jsx';
import { Screen } from '../ui/Screen.jsx';
import { ScreenHeader } from '../ui/ScreenHeader.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { Text } from '../ui/Text.jsx';

/**
 * The screen of a Counter whose game is over: the players by life.
 * @param {{ notice: object, footer: React.ReactNode }} props `notice` holds a Notice's props.
 */
export function FinalTotals({ counter, notice, footer }) {
  const { t } = useTranslation();
  const { players } = useLifeSession(counter);
  const rankedPlayers = [...players].sort((first, second) => second.life - first.life);
  return (
    <Screen>
      <ScreenHeader title={t('table.result.title')} />
      <ScrollBody footer={footer}>
        <Notice {...notice} />
        <View style={styles.rows}>
          {rankedPlayers.map((player, index) => (
            <PlayerSurface key={index} accessible player={player} style={styles.row}>
              <Text variant="sectionTitle" color="textOnPlayer" style={styles.name}>
                {player.name}
              </Text>
              {isPlayerOut(player) && <Icon name="skull" size={24} color="textOnPlayer" />}
              <Text variant="numeral" color="textOnPlayer" style={styles.life}>
                {formatLife(player.life)}
              </Text>
            </PlayerSurface>
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  name: { flex: 1 },
  life: { fontSize: 36, lineHeight: 52 },
});
