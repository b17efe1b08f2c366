import { saveRecentGame } from '../../src/db/games.js';
import { saveQuestions } from '../../src/db/questions.js';
import { ANSWER_EVENTS, buildRulebook, buildRulebookList } from './askBuilders.js';
import { buildGame, TEST_TIME } from './builders.js';
import { enterText, pressButton, renderApp } from './renderApp.jsx';

export const RULEBOOK_LIST_ROUTE = 'GET /games/2397/rulebooks';

/** Renders the app with Backgammon chosen and `questions` in the history. */
export function renderAsk({ routes, questions = [], ...options } = {}) {
  return renderApp({
    routes: {
      [RULEBOOK_LIST_ROUTE]: buildRulebookList([buildRulebook()]),
      'POST /ask': ANSWER_EVENTS,
      ...routes,
    },
    prepare: ({ database }) =>
      database.write(async (connection) => {
        await saveRecentGame(connection, buildGame(), TEST_TIME);
        await saveQuestions(connection, questions);
      }),
    ...options,
  });
}

export async function submitQuestion(text = 'Can I stack six?') {
  await enterText('Ask about a rule', text);
  await pressButton('Send');
}
