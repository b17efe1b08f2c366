import { resetAnswer } from '../../src/lib/questions.js';
import { buildUuid, TEST_TIME } from './builders.js';

export const RULEBOOK_ID = buildUuid(100);

export function buildRulebook(overrides) {
  return {
    id: RULEBOOK_ID,
    gameId: '2397',
    title: 'Backgammon rules',
    status: 'ready',
    origin: 'library',
    lang: 'en',
    pageCount: 4,
    processedPageCount: 4,
    ...overrides,
  };
}

export function buildRulebookList(items, overrides) {
  return { items, searchStatus: 'idle', suggestedQuestions: [], ...overrides };
}

export function buildSource(overrides) {
  return {
    id: buildUuid(200),
    rulebookId: RULEBOOK_ID,
    rulebookTitle: 'Backgammon rules',
    page: 2,
    pageCount: 4,
    section: 'Moving',
    excerpt: 'Any number of checkers may share a point.',
    lang: 'en',
    rects: [{ x: 0.1, y: 0.4, width: 0.8, height: 0.02 }],
    ...overrides,
  };
}

export function buildQuestion(overrides) {
  return {
    ...resetAnswer({
      id: buildUuid(300),
      gameId: '2397',
      text: 'Can I stack six?',
      createdAt: TEST_TIME.toISOString(),
    }),
    status: 'answered',
    answerSegments: [{ text: 'There is no limit.', isRuling: true, sourceIndex: 0 }],
    sources: [buildSource()],
    ...overrides,
  };
}

export const buildDoneEvent = (status, user) => ['done', { id: buildUuid(300), status, user }];

/** The events of a plain answer that reads "There is no limit." */
export const ANSWER_EVENTS = [
  ['token', { text: 'There is ', isRuling: true }],
  ['token', { text: 'no limit.', isRuling: true }],
  ['sources', { items: [buildSource()] }],
  buildDoneEvent('answered'),
];
