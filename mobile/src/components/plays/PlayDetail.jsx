import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { radii, spacing } from '../../theme/index.js';
import { PlaySyncStatus } from '../backup/PlaySyncStatus.jsx';
import { GameCover } from '../games/GameCover.jsx';
import { Button } from '../ui/Button.jsx';
import { ButtonRow } from '../ui/ButtonRow.jsx';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { PressableScale } from '../ui/PressableScale.jsx';
import { ScrollBody } from '../ui/ScrollBody.jsx';
import { Text } from '../ui/Text.jsx';
import { usePushRoute } from '../ui/usePushRoute.js';
import { PlayOutcome } from './PlayOutcome.jsx';
import { PlayPhotoGrid } from './PlayPhotoGrid.jsx';
import { Scoreboard } from './Scoreboard.jsx';
import { usePlayText } from './usePlayText.js';

function PlayFacts({ play }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { describeRules, joinNames } = usePlayText();
  const { durationMin, quantity } = play;
  const facts = [
    { icon: 'time-outline', text: durationMin && formatDuration(durationMin) },
    { icon: 'location-outline', text: play.place },
    { icon: 'options-outline', text: describeRules(play) },
    { icon: 'extension-puzzle-outline', text: joinNames(play.expansions) },
    { icon: 'repeat', text: quantity !== 1 && t('plays.detail.quantity', { count: quantity }) },
    { icon: 'reader-outline', text: play.note },
  ].filter((fact) => fact.text);
  if (facts.length === 0) return null;

  return (
    <Card style={styles.facts}>
      {facts.map(({ icon, text }) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} color="textSecondary" />
          <Text selectable style={styles.fill}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** The scrolling content of a play's page, with "Play again" beneath it. */
export function PlayDetail({ play }) {
  const { t } = useTranslation();
  const pushRoute = usePushRoute();
  const { formatDate } = useFormatters();
  const { game, playedAt } = play;
  return (
    <ScrollBody
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            icon="create-outline"
            label={t('plays.detail.edit')}
            onPress={() => router.navigate(`/play/${play.id}/edit`)}
          />
          <Button
            icon="repeat"
            label={t('plays.detail.playAgain')}
            onPress={() => pushRoute({ pathname: '/play/new', params: { rematchId: play.id } })}
          />
        </ButtonRow>
      }
    >
      <PressableScale
        onPress={() => router.navigate({ pathname: '/game/[id]', params: { id: game.id } })}
        style={styles.hero}
      >
        <GameCover game={game} size={96} radius={radii.card} />
        <View style={styles.heroText}>
          <Text variant="screenTitle">{game.name}</Text>
          <PlayOutcome play={play} />
          <Text variant="detail" color="textSecondary">
            {playedAt ? formatDate(playedAt, 'full') : t('plays.day.unknown')}
          </Text>
        </View>
      </PressableScale>
      {play.players.length > 0 && <Scoreboard play={play} />}
      {play.photoIds.length > 0 && <PlayPhotoGrid photoIds={play.photoIds} />}
      <PlayFacts play={play} />
      <PlaySyncStatus playId={play.id} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.xs },
  heroText: { flex: 1, gap: 2 },
  facts: { gap: spacing.md },
  fact: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
