import { joinDetails } from '../../lib/text.js';

/** Returns the player's status line, such as "Calm · Fireside". */
export function describePlayback(t, { mood, soundtrack, trackUri, error, wasPausedInBackground }) {
  if (error) return t('music.failed');
  if (wasPausedInBackground) return t('music.pausedInBackground');
  if (!soundtrack) return t('music.loading');
  return joinDetails([
    trackUri ? t(`music.moods.${mood}`) : t('music.composing'),
    t(`music.ambiences.${soundtrack.ambience.name}`),
  ]);
}
