import { SEAT_FIELDS } from '../plays/playRecord.js';
import { getAnswerText } from '../questions.js';

/** The parts of each record type that a user decides. Times and copied names are not among them. */
const CONTENT_SELECTORS = {
  game: ({ name }) => ({ name }),
  player: ({ name, isMe }) => ({ name, isMe }),
  play: (play) => ({
    game: play.gameId,
    playedAt: play.playedAt,
    players: play.players.map((seat) => SEAT_FIELDS.map((field) => seat[field])),
    durationMin: play.durationMin,
    place: play.place,
    note: play.note,
    options: [play.mode, play.isLowestScoreBest, play.isIgnoredInStats, play.quantity],
    expansions: play.expansionIds,
    photos: play.photoIds,
  }),
  collectionItem: () => ({}),
  wishlistItem: ({ level, note }) => ({ level, note }),
  question: (question) => ({
    game: question.gameId,
    text: question.text,
    answer: [question.status, getAnswerText(question)],
  }),
};

/**
 * Compares two versions of a record, field by field. A deleted version is null.
 * @returns {{ field: string, isDifferent: boolean }[]}
 */
export function compareVersions(type, versions) {
  const [first, second] = versions.map((data) => ({
    presence: data !== null,
    ...(data && CONTENT_SELECTORS[type](data)),
  }));
  return Object.keys({ ...first, ...second }).map((field) => ({
    field,
    isDifferent: JSON.stringify(first[field]) !== JSON.stringify(second[field]),
  }));
}

export const haveSameContent = (type, versions) =>
  compareVersions(type, versions).every(({ isDifferent }) => !isDifferent);
