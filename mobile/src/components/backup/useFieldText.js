import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { getAnswerText } from '../../lib/questions.js';
import { joinDetails } from '../../lib/text.js';
import { WISHLIST_LEVELS } from '../../lib/wishlist.js';
import { usePlayText } from '../plays/usePlayText.js';

const getLevelName = (level) =>
  Object.keys(WISHLIST_LEVELS).find((name) => WISHLIST_LEVELS[name] === level);

/** Returns `describeField(field, data)`, which words one field of compareVersions. */
export function useFieldText() {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const { describeRules } = usePlayText();

  const describeSeat = ({ name, score, isWinner, team, role, isStartPlayer }) =>
    joinDetails([
      name,
      score,
      isWinner && t('plays.field.winner'),
      team && t('plays.team', { number: team }),
      role,
      isStartPlayer && t('plays.detail.startPlayer'),
    ]);

  const describers = {
    presence: () => t('sync.conflict.kept'),
    name: ({ name }) => name,
    isMe: ({ isMe }) => isMe && t('plays.players.isMe'),
    game: ({ gameId, gameNames }) => gameNames[gameId],
    playedAt: ({ playedAt }) => playedAt && formatDate(playedAt),
    players: ({ players }) => players.map(describeSeat).join('\n'),
    durationMin: ({ durationMin }) => durationMin && formatDuration(durationMin),
    place: ({ place }) => place,
    note: ({ note }) => note,
    options: ({ quantity, ...play }) =>
      joinDetails([
        describeRules(play),
        quantity !== 1 && t('plays.playCount', { count: quantity }),
      ]),
    expansions: ({ expansionIds, gameNames }) => expansionIds.map((id) => gameNames[id]).join('\n'),
    photos: ({ photoIds }) =>
      photoIds.length > 0 && t('plays.photoCount', { count: photoIds.length }),
    level: ({ level }) => t(`collection.wishlist.levels.${getLevelName(level)}`),
    text: ({ text }) => text,
    answer: getAnswerText,
  };

  /** Returns '' for a field without a value. */
  return function describeField(field, data) {
    if (!data) return field === 'presence' ? t('sync.conflict.deleted') : '';
    return describers[field](data) || '';
  };
}
