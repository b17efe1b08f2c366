import { ANSWER_EVENTS } from '../../../tests/support/askBuilders.js';
import { buildGame } from '../../../tests/support/builders.js';
import { buildErrorReply, dropConnection } from '../../../tests/support/fakeServer.js';
import { createTestRuntime } from '../../../tests/support/testRuntime.js';
import { saveGameSummaries } from '../../db/games.js';
import { listQuestions } from '../../db/questions.js';
import { getAnswerText } from '../../lib/questions.js';
import { clearLocalData } from '../sync/localData.js';
import { askQuestion, retryQuestion } from './answering.js';
import { getConversationStore } from './conversation.js';

const REQUEST = { gameId: '2397', text: 'Can I stack six?' };

async function createAskingApp(reply) {
  const app = await createTestRuntime({ routes: { 'POST /ask': reply } });
  await app.database.write((connection) => saveGameSummaries(connection, [buildGame()]));
  const readHistory = async () =>
    (await app.database.read((connection) => listQuestions(connection, { query: '' }))).items;
  return { ...app, readHistory };
}

test('stores a finished answer with its sources', async () => {
  const { runtime, readHistory } = await createAskingApp(ANSWER_EVENTS);

  await askQuestion(runtime, REQUEST);

  expect(await readHistory()).toMatchObject([
    {
      status: 'answered',
      answerSegments: [{ text: 'There is no limit.' }],
      sources: [{ page: 2 }],
    },
  ]);
});

test('keeps the partial text as failed when the connection drops', async () => {
  const { runtime, readHistory } = await createAskingApp(function* dropAfterOneToken() {
    yield ANSWER_EVENTS[0];
    throw new Error('Connection reset');
  });

  await askQuestion(runtime, REQUEST);

  const [question] = await readHistory();
  expect([question.status, getAnswerText(question)]).toEqual(['failed', 'There is ']);
});

test('stores a retryable question while its answer is still streaming', async () => {
  let historyDuringStream;
  const app = await createAskingApp(async function* readHistoryAfterOneToken() {
    yield ANSWER_EVENTS[0];
    historyDuringStream = await app.readHistory();
    yield* ANSWER_EVENTS.slice(1);
  });

  await askQuestion(app.runtime, REQUEST);

  expect(historyDuringStream).toMatchObject([{ status: 'failed' }]);
});

test('fails a question whose event does not match its schema', async () => {
  const { runtime } = await createAskingApp([['sources', { items: [{}] }], ...ANSWER_EVENTS]);

  expect(await askQuestion(runtime, REQUEST)).toMatchObject({ status: 'failed', sources: [] });
});

test('retries under the id of the first attempt', async () => {
  const { runtime, server } = await createAskingApp([]);

  await retryQuestion(runtime, await askQuestion(runtime, REQUEST));

  const [firstAttempt, secondAttempt] = server.listRequests('POST /ask');
  expect(secondAttempt.body).toEqual(firstAttempt.body);
});

test('keeps the partial text when a retry cannot reach the server', async () => {
  const { runtime, server, readHistory } = await createAskingApp([ANSWER_EVENTS[0]]);
  const failedQuestion = await askQuestion(runtime, REQUEST);
  server.routes['POST /ask'] = dropConnection;

  await retryQuestion(runtime, failedQuestion);

  expect((await readHistory()).map(getAnswerText)).toEqual(['There is ']);
});

test('returns a refused question to the draft instead of the history', async () => {
  const { runtime, readHistory } = await createAskingApp(buildErrorReply(402, 'quotaExhausted'));

  await expect(askQuestion(runtime, REQUEST)).rejects.toMatchObject({ code: 'quotaExhausted' });

  expect(getConversationStore(runtime).getState()).toEqual({ draft: REQUEST.text, questions: [] });
  expect(await readHistory()).toEqual([]);
});

test('sends the previous question of the same game with a follow-up', async () => {
  const { runtime, server } = await createAskingApp(ANSWER_EVENTS);
  await askQuestion(runtime, REQUEST);

  await askQuestion(runtime, { ...REQUEST, text: 'and on the bar?' });

  expect(server.listRequests('POST /ask')[1].body.previousText).toBe(REQUEST.text);
});

test('announces a finished answer once', async () => {
  const { runtime, services } = await createAskingApp(ANSWER_EVENTS);

  await askQuestion(runtime, REQUEST);

  expect(services.accessibility.announceText.mock.calls).toEqual([['There is no limit.']]);
});

test('does not store an answer that finishes after signing out', async () => {
  const app = await createAskingApp(async function* signOutAfterOneToken() {
    yield ANSWER_EVENTS[0];
    await clearLocalData(app.runtime);
    yield* ANSWER_EVENTS.slice(1);
  });

  await askQuestion(app.runtime, REQUEST);

  expect(await app.readHistory()).toEqual([]);
});

test('refreshes the local queries twice, however many tokens arrive', async () => {
  const app = await createAskingApp([...Array(50).fill(ANSWER_EVENTS[0]), ...ANSWER_EVENTS]);
  const listener = jest.fn();
  app.database.subscribe(listener);

  await askQuestion(app.runtime, REQUEST);

  expect(listener).toHaveBeenCalledTimes(2);
});
