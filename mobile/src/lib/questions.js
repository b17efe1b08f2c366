export const MAX_QUESTION_LENGTH = 500;

/**
 * @typedef {object} Question
 * @property {string} id
 * @property {string} gameId
 * @property {string} text
 * @property {string | null} previousText The question before it, for a follow-up.
 * @property {string} status A QuestionStatus of the API, or `waiting` until a rulebook is ready.
 * @property {import('../api/generated/types.gen.js').TokenEvent[]} answerSegments
 * @property {import('../api/generated/types.gen.js').Source[]} sources
 * @property {string | null} uncoveredText
 * @property {number | null} searchedPageCount
 * @property {boolean} viaVoice
 * @property {string} createdAt
 */

/** Returns `question` with an empty answer, ready to receive a stream. */
export function resetAnswer({
  id,
  gameId,
  text,
  previousText = null,
  viaVoice = false,
  createdAt,
}) {
  return {
    id,
    gameId,
    text,
    previousText,
    viaVoice,
    createdAt,
    status: 'streaming',
    answerSegments: [],
    sources: [],
    uncoveredText: null,
    searchedPageCount: null,
  };
}

const isParagraphStart = ({ text }) => text.startsWith('\n\n');

function appendToken(segments, { text, isRuling = false, sourceIndex }) {
  const lastSegment = segments.at(-1);
  const token = { text, isRuling, sourceIndex: sourceIndex ?? lastSegment?.sourceIndex ?? 0 };
  const hasSameRole =
    lastSegment?.isRuling === isRuling && lastSegment.sourceIndex === token.sourceIndex;
  if (!hasSameRole || isParagraphStart(token)) return [...segments, token];
  return [...segments.slice(0, -1), { ...token, text: lastSegment.text + text }];
}

/** Returns `question` after one event of the answer stream. */
export function applyAnswerEvent(question, eventName, data) {
  switch (eventName) {
    case 'token':
      return { ...question, answerSegments: appendToken(question.answerSegments, data) };
    case 'sources':
      return { ...question, sources: data.items };
    case 'flag':
      return { ...question, uncoveredText: data.uncoveredText ?? null };
    case 'notFound':
      return { ...question, answerSegments: [], searchedPageCount: data.searchedPageCount };
    case 'done':
      return { ...question, status: data.status };
    default:
      throw new Error(`Unknown answer event ${eventName}`);
  }
}

export const getAnswerText = ({ answerSegments }) =>
  answerSegments.map(({ text }) => text).join('');

export const isAnswered = ({ status }) => ['answered', 'partial', 'conflicting'].includes(status);

/** Returns the segments that hold the first `length` characters of an answer. */
export function sliceSegments(segments, length) {
  const visibleSegments = [];
  let remainingLength = length;
  for (const segment of segments) {
    if (remainingLength <= 0) break;
    visibleSegments.push({ ...segment, text: segment.text.slice(0, remainingLength) });
    remainingLength -= segment.text.length;
  }
  return visibleSegments;
}

/** Counts the segments up to the end of the last ruling's paragraph. The rest are weaker matches. */
export function countMainSegments(segments) {
  const rulingIndex = segments.findLastIndex(({ isRuling }) => isRuling);
  const relatedIndex = segments.findIndex(
    (segment, index) => index > rulingIndex && isParagraphStart(segment),
  );
  return rulingIndex === -1 || relatedIndex === -1 ? segments.length : relatedIndex;
}
