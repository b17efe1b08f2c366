import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_MOOD } from '../../lib/music.js';
import { useMusicPlayer } from '../../state/music/player.js';
import { useIsPro } from '../../state/session.js';
import { usePlayHaptic } from '../../state/settings.js';
import { spacing } from '../../theme/index.js';
import { GameAction } from '../gamePage/GameAction.jsx';
import { Text } from '../ui/Text.jsx';
import { ProLock } from './ProLock.jsx';

const MOOD_ICONS = {
  [DEFAULT_MOOD]: 'musical-notes',
  calm: 'moon',
  tense: 'flash',
  epic: 'shield',
  whimsical: 'balloon',
};

function MoodOption({ mood, isSelected, isLocked }) {
  const { t } = useTranslation();
  const { playMood } = useMusicPlayer();
  const playHaptic = usePlayHaptic();
  const label = t(`music.moods.${mood}`);

  function selectMood() {
    playHaptic('selection');
    playMood(mood);
  }

  return (
    <GameAction
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? t('music.lockedLabel', { label }) : label}
      icon={isSelected ? MOOD_ICONS[mood] : `${MOOD_ICONS[mood]}-outline`}
      label={label}
      isActive={isSelected}
      onPress={isLocked ? () => router.navigate('/paywall?benefit=moods') : selectMood}
      style={styles.option}
    />
  );
}

/** Chooses the arrangement. For a free user, a Pro mood opens the Paywall. */
export function MoodPicker({ selectedMood }) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  return (
    <>
      <View style={styles.header}>
        <Text variant="bodyStrong">{t('music.mood')}</Text>
        {!isPro && <ProLock />}
      </View>
      <View role="radiogroup" aria-label={t('music.mood')} style={styles.options}>
        {Object.keys(MOOD_ICONS).map((mood) => (
          <MoodOption
            key={mood}
            mood={mood}
            isSelected={mood === selectedMood}
            isLocked={!isPro && mood !== DEFAULT_MOOD}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  option: { minWidth: '19%' },
});
