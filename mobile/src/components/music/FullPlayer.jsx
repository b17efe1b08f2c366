import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { describeError } from '../../i18n/describeError.js';
import { useMusicPlayer } from '../../state/music/player.js';
import { useIsPro } from '../../state/session.js';
import { radii, shadows, spacing, typography, useTheme } from '../../theme/index.js';
import { GameCover } from '../games/GameCover.jsx';
import { usePane } from '../panes/paneContexts.js';
import { IconButton } from '../ui/IconButton.jsx';
import { ListRow } from '../ui/ListRow.jsx';
import { Notice } from '../ui/Notice.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { Text } from '../ui/Text.jsx';
import { AmbienceSlider } from './AmbienceSlider.jsx';
import { describePlayback } from './describePlayback.js';
import { MoodPicker } from './MoodPicker.jsx';
import { PlayButton } from './PlayButton.jsx';
import { ProLock } from './ProLock.jsx';

const COVER_HEIGHT_RATIO = 0.2;

function TrackHeading({ music }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.heading}>
      {music.soundtrack ? (
        <Text variant="sectionTitle" align="center" accessibilityLanguage="en">
          {music.soundtrack.title}
        </Text>
      ) : (
        <Skeleton width={160} height={typography.sectionTitle.lineHeight} />
      )}
      <View style={styles.status}>
        {!music.trackUri && <ActivityIndicator aria-hidden color={colors.primary} />}
        <Text variant="detail" color="primary" aria-live="polite" style={styles.statusText}>
          {describePlayback(t, music)}
        </Text>
      </View>
    </View>
  );
}

function FailureNotice({ error }) {
  const { t } = useTranslation();
  const { resumeMusic } = useMusicPlayer();
  const isOffline = error.code === 'offline';
  return (
    <Notice
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'textSecondary' : 'danger'}
      title={isOffline ? t('common.offline.title') : t('music.failed')}
      message={isOffline ? t('music.offline') : describeError(t, error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: resumeMusic }}
    />
  );
}

/** The content of MusicSheet. `music` is a prop, so that a closing sheet keeps its last state. */
export function FullPlayer({ music, onChangeGame, onStop }) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const coverSize = Math.round(usePane().height * COVER_HEIGHT_RATIO);
  return (
    <>
      {music.error ? (
        <FailureNotice error={music.error} />
      ) : (
        <>
          <GameCover game={music.game} size={coverSize} radius={radii.card} style={styles.cover} />
          <TrackHeading music={music} />
        </>
      )}
      <View style={styles.controls}>
        <IconButton icon="swap-horizontal" label={t('music.changeGame')} onPress={onChangeGame} />
        <PlayButton isPrimary isPlaying={music.isPlaying} />
        <IconButton icon="stop" label={t('music.stop')} onPress={onStop} />
      </View>
      <AmbienceSlider ambienceName={music.soundtrack?.ambience.name} />
      <MoodPicker selectedMood={music.mood} />
      {!isPro && (
        <ListRow
          title={t('music.background')}

          trailing={<ProLock />}
          onPress={() => router.navigate('/paywall?benefit=backgroundMusic')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { alignSelf: 'center', boxShadow: shadows.floating },
  heading: { alignItems: 'center', gap: 2, marginTop: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusText: { flexShrink: 1, textAlign: 'center' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    marginVertical: spacing.sm,
  },
});
