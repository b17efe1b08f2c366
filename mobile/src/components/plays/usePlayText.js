import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { shiftCalendarDate } from '../../lib/calendarDate.js';
import { getOutcome, rankPlayers } from '../../lib/plays/outcome.js';
import { joinDetails } from '../../lib/text.js';
import { useToday } from '../../state/useToday.js';

/** Returns the functions that word a play in the interface language. */
export function usePlayText() {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const today = useToday();

  function joinNames(players) {
    const names = players.map((player) => player.name);
    if (names.length < 2) return names[0];
    return t('plays.nameList', { names: names.slice(0, -1).join(', '), lastName: names.at(-1) });
  }

  function describeDay(date) {
    if (date === null) return t('plays.day.unknown');
    if (date === today) return t('plays.day.today');
    if (date === shiftCalendarDate(today, -1)) return t('plays.day.yesterday');
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isThisYear ? 'weekdayDayMonth' : 'medium');
  }

  function describeOutcome(play) {
    const outcome = getOutcome(play);
    if (!outcome) return '';
    const { kind, winners } = outcome;
    return t(`plays.outcome.${kind}`, { names: joinNames(winners), count: winners.length });
  }

  const describeRules = ({ mode, isLowestScoreBest, isIgnoredInStats }) =>
    joinDetails([
      mode !== 'competitive' && t(`plays.mode.${mode}`),
      isLowestScoreBest && t('plays.field.isLowestScoreBest'),
      isIgnoredInStats && t('plays.field.isIgnoredInStats'),
    ]);

  function buildShareText(play) {
    const { game, playedAt, durationMin, place } = play;
    const scoreLines = rankPlayers(play).map(({ name, score, isWinner }) =>
      joinDetails([isWinner ? `🏆 ${name}` : name, score]),
    );
    return [
      joinDetails([game.name, describeOutcome(play)]),
      joinDetails([
        playedAt && formatDate(playedAt),
        durationMin && formatDuration(durationMin),
        place,
      ]),
      ...scoreLines,
    ]
      .filter(Boolean)
      .join('\n');
  }

  return { joinNames, describeDay, describeOutcome, describeRules, buildShareText };
}
