import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { List } from '../../src/components/ui/List.jsx';
import {
  ANSWER_EVENTS,
  buildDoneEvent,
  buildQuestion,
  buildRulebook,
  buildRulebookList,
  buildSource,
} from '../support/askBuilders.js';
import { buildUser, buildUuid } from '../support/builders.js';
import { buildErrorReply } from '../support/fakeServer.js';
import { enterText, pressButton } from '../support/renderApp.jsx';
import { renderAsk, RULEBOOK_LIST_ROUTE, submitQuestion } from '../support/renderAsk.js';

const CITATION = 'Backgammon rules · p. 2';
const EVENTS_BEFORE_DONE = ANSWER_EVENTS.slice(0, -1);

async function askWithReply(reply) {
  const app = await renderAsk({ routes: { 'POST /ask': reply } });
  await submitQuestion();
  return app;
}

describe('an answer', () => {
  test('emphasises the ruling and not its context', async () => {
    await askWithReply(ANSWER_EVENTS.toSpliced(2, 0, ['token', { text: ' Pile them up.' }]));

    expect(await screen.findByText('Pile them up.')).toHaveStyle({
      fontFamily: 'Inter_400Regular',
    });
    expect(screen.getByText('There is no limit.')).toHaveStyle({ fontFamily: 'Inter_600SemiBold' });
  });

  test('opens the cited passage from its source chip', async () => {
    await askWithReply(ANSWER_EVENTS);

    await pressButton(CITATION);

    expect(await screen.findByText(buildSource().excerpt)).toBeOnTheScreen();
  });

  test('pages on from the cited page', async () => {
    await askWithReply(ANSWER_EVENTS);
    await pressButton(CITATION);

    await pressButton('Next page');

    expect(await screen.findByText('Page 3 of 4')).toBeOnTheScreen();
  });

  test('updates the remaining questions', async () => {
    const user = buildUser({ questionsUsedThisWeek: 3 });

    await askWithReply([...EVENTS_BEFORE_DONE, buildDoneEvent('answered', user)]);

    expect(await screen.findByText('7 left this week')).toBeOnTheScreen();
  });

  test('is shared with its question and citation', async () => {
    const { services } = await askWithReply(ANSWER_EVENTS);

    await pressButton('Share');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      `Backgammon: Can I stack six?\n\nThere is no limit.\n\n${CITATION}`,
    );
  });

  test('names the uncovered part when it is partial', async () => {
    const flag = ['flag', { status: 'partial', uncoveredText: 'on the bar' }];

    await askWithReply([...EVENTS_BEFORE_DONE, flag, buildDoneEvent('partial')]);

    expect(await screen.findByText('We found nothing on “on the bar”.')).toBeOnTheScreen();
  });

  test('cites both rulebooks when they conflict', async () => {
    const clubSource = buildSource({ id: buildUuid(201), rulebookTitle: 'Club rules', page: 1 });

    await askWithReply([
      ['token', { text: 'There is no limit.', sourceIndex: 0 }],
      ['token', { text: '\n\nFive at most.', sourceIndex: 1 }],
      ['sources', { items: [buildSource(), clubSource] }],
      buildDoneEvent('conflicting'),
    ]);

    expect(await screen.findByRole('button', { name: 'Club rules · p. 1' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: CITATION })).toBeOnTheScreen();
    expect(screen.getByText('The rulebooks disagree')).toBeOnTheScreen();
  });

  test('offers the rulebook when no rule is found', async () => {
    await askWithReply([['notFound', { searchedPageCount: 4 }], buildDoneEvent('notFound')]);

    await pressButton('Browse the rulebook');

    expect(await screen.findByText('Page 1 of 4')).toBeOnTheScreen();
  });

  test('completes on Retry after a dropped stream', async () => {
    const { server } = await askWithReply(ANSWER_EVENTS.slice(0, 1));
    await screen.findByRole('button', { name: 'Retry' });
    server.routes['POST /ask'] = ANSWER_EVENTS;

    await pressButton('Retry');

    expect(await screen.findByText('There is no limit.')).toBeOnTheScreen();
  });
});

describe('the Ask tab', () => {
  test('asks a suggested question in one tap', async () => {
    const list = buildRulebookList([buildRulebook()], { suggestedQuestions: ['firstPlayer'] });
    const { server } = await renderAsk({ routes: { [RULEBOOK_LIST_ROUTE]: list } });

    await pressButton('Who goes first?');

    await screen.findByRole('button', { name: CITATION });
    expect(server.listRequests('POST /ask')[0].body.text).toBe('Who goes first?');
  });

  test('opens the Paywall when the quota is exhausted', async () => {
    const { getPathname } = await askWithReply(buildErrorReply(402, 'quotaExhausted'));

    await waitFor(() => expect(getPathname()).toBe('/paywall'));
  });

  test('shows a Pro user no question count', async () => {
    await renderAsk({ user: buildUser({ isPro: true }) });

    await screen.findByRole('button', { name: '1 rulebook' });
    expect(screen.queryByText(/left this week/)).not.toBeOnTheScreen();
  });

  test('says that the device is offline', async () => {
    const { services } = await renderAsk();

    await act(async () => services.network.emit(false));

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});

describe('History', () => {
  const question = buildQuestion();
  const renderHistory = (options) =>
    renderAsk({ url: '/history', questions: [question], ...options });

  test('opens a stored answer while offline', async () => {
    const { services } = await renderHistory();
    await act(async () => services.network.emit(false));

    await pressButton(/Can I stack six/);

    expect(await screen.findByRole('button', { name: CITATION })).toBeOnTheScreen();
  });

  test('says when a search matches nothing', async () => {
    await renderHistory();

    await enterText('Question, answer or game', 'dragons');

    expect(await screen.findByText('No matching questions')).toBeOnTheScreen();
  });

  test('loads the next page when its end is reached during a refetch', async () => {
    const questions = Array.from({ length: 81 }, (_, index) =>
      buildQuestion({ id: buildUuid(index), sources: [] }),
    );
    const { database } = await renderHistory({ questions });
    await screen.findAllByText('Can I stack six?');
    const list = screen.UNSAFE_getByType(List);
    fireEvent(list, 'endReached');
    await waitFor(() => expect(list.props.data).toHaveLength(80));
    // The write starts a refetch, which waits for the slow read.
    database.write(() => {});
    database.read(() => new Promise((resolve) => setTimeout(resolve, 500)));
    await act(() => jest.advanceTimersByTimeAsync(100));

    fireEvent(list, 'endReached');
    await act(() => jest.advanceTimersByTimeAsync(400));

    await waitFor(() => expect(list.props.data).toHaveLength(81));
  });

  test('restores a deleted question on Undo', async () => {
    await renderHistory();
    const row = await screen.findByRole('button', { name: /Can I stack six/ });
    await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await screen.findByText('No questions yet');

    await pressButton('Undo');

    expect(await screen.findByText('Can I stack six?')).toBeOnTheScreen();
  });

  test('lists other passages for a stored answer', async () => {
    const items = [buildSource({ excerpt: 'A lone checker is a blot.' })];
    await renderHistory({
      url: `/question/${question.id}`,
      routes: { [`GET /questions/${question.id}/alternatives`]: { items } },
    });

    await pressButton('Not what I asked');

    expect(await screen.findByText('A lone checker is a blot.')).toBeOnTheScreen();
  });
});
