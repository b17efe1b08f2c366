import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { drawOutcome, getMinimumEntrantCount, groupByTeam } from '../../lib/table/draw.js';
import { useServices } from '../../state/runtime.js';
import { usePlayHaptic } from '../../state/settings.js';
import { useDrawEntrants } from '../../state/table/drawEntrants.js';
import { radii, spacing } from '../../theme/index.js';
import { PlayerSurface } from '../table/PlayerSurface.jsx';
import { Button } from '../ui/Button.jsx';
import { Icon } from '../ui/Icon.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { Text } from '../ui/Text.jsx';
import { EntrantList } from './EntrantList.jsx';
import { getTeamStyle } from './teamStyle.js';

/** Returns one card for the first player, or one for each team. */
function buildResultCards(t, entrants, { chosenIndex, teamIndexes }) {
  if (!teamIndexes) {
    const player = entrants[chosenIndex];
    const title = t('table.firstPlayer.goesFirst', { name: player.name });
    return [{ style: player, icon: 'flag', title, detail: '' }];
  }
  return groupByTeam(entrants, teamIndexes).map((members, teamIndex) => ({
    style: getTeamStyle(teamIndex),
    title: t('table.firstPlayer.team', { number: teamIndex + 1 }),
    detail: members.map((member) => member.name).join(', '),
  }));
}

function ResultCard({ style, icon, title, detail }) {
  return (
    <PlayerSurface accessible player={style} style={[styles.card, icon && styles.largeCard]}>
      {icon && <Icon name={icon} size={48} color="textOnPlayer" />}
      <Text variant="screenTitle" color="textOnPlayer" align="center">
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="button" color="textOnPlayer" align="center">
          {detail}
        </Text>
      )}
    </PlayerSurface>
  );
}

/** The draw by names, for screen readers and for more players than the screen can track. */
export function NameDraw({ teamCount }) {
  const { t } = useTranslation();
  const { accessibility, random } = useServices();
  const playHaptic = usePlayHaptic();
  const entrants = useDrawEntrants();
  const scrollRef = useRef(null);
  const [result, setResult] = useState({ drawCount: 0, cards: [] });

  function drawNames() {
    const outcome = drawOutcome({ entrantCount: entrants.length, teamCount, random });
    const cards = buildResultCards(t, entrants, outcome);
    setResult({ drawCount: result.drawCount + 1, cards });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    playHaptic('success');
    accessibility.announceText(
      cards.map((card) => `${card.title} ${card.detail}`.trim()).join('. '),
    );
  }

  return (
    <ScrollBody
      ref={scrollRef}
      contentStyle={styles.content}
      footer={
        <Button
          label={t(result.drawCount > 0 ? 'table.firstPlayer.drawAgain' : 'table.firstPlayer.draw')}
          icon="shuffle"
          disabled={entrants.length < getMinimumEntrantCount(teamCount)}
          onPress={drawNames}
        />
      }
    >
      {result.drawCount > 0 && (
        <Animated.View key={result.drawCount} entering={ZoomIn} style={styles.cards}>
          {result.cards.map((card) => (
            <ResultCard key={card.title} {...card} />
          ))}
        </Animated.View>
      )}
      <EntrantList minimumCount={getMinimumEntrantCount(teamCount)} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  cards: { gap: spacing.sm },
  card: { alignItems: 'center', padding: spacing.lg, borderRadius: radii.sheet },
  largeCard: { gap: spacing.sm, paddingVertical: spacing.xxxl },
});
