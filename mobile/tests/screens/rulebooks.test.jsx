import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { MAX_RULEBOOK_BYTES } from '../../src/lib/rulebooks.js';
import { buildRulebook, buildRulebookList, RULEBOOK_ID } from '../support/askBuilders.js';
import { buildErrorReply } from '../support/fakeServer.js';
import { enterText, pressButton } from '../support/renderApp.jsx';
import { renderAsk, RULEBOOK_LIST_ROUTE, submitQuestion } from '../support/renderAsk.js';

const SEARCH_ROUTE = 'POST /games/2397/rulebook-search';
const UPLOAD_ROUTE = 'POST /games/2397/rulebooks';
const LINK_ROUTE = 'POST /games/2397/rulebook-links';
const EXHAUSTED_LIST = buildRulebookList([], { searchStatus: 'exhausted' });
const PROCESSING_RULEBOOK = buildRulebook({ status: 'processing', processedPageCount: 1 });

/** Renders Ask with `list`. `setList` changes what the server lists from then on. */
async function renderWithList(list) {
  const app = await renderAsk({ routes: { [RULEBOOK_LIST_ROUTE]: list, [SEARCH_ROUTE]: list } });
  const setList = (nextList) =>
    Object.assign(app.server.routes, { [RULEBOOK_LIST_ROUTE]: nextList });
  /** Makes `route` reply with `rulebook` and list it. */
  function acceptRulebook(route, rulebook) {
    app.server.routes[route] = () => setList(buildRulebookList([rulebook])) && rulebook;
  }
  return { ...app, setList, acceptRulebook };
}

async function chooseFile(services, file) {
  const defaults = { uri: 'file:///picked.pdf', name: 'club_rules.pdf', size: 1000 };
  services.documentPicker.pickDocument.mockResolvedValue({ ...defaults, ...file });
  await pressButton('Add a rulebook');
  await pressButton('Choose a PDF');
}

async function openOptions(rulebook) {
  const app = await renderWithList(buildRulebookList([rulebook]));
  await pressButton('1 rulebook');
  await pressButton('Options for Backgammon rules');
  return app;
}

describe('a game without a rulebook', () => {
  test('starts a search in the language of the user', async () => {
    const { server } = await renderWithList(buildRulebookList([]));

    await screen.findByText('No rulebook yet');

    expect(server.listRequests(SEARCH_ROUTE)).toMatchObject([{ body: { language: 'en-GB' } }]);
  });

  test('answers a waiting question once the rulebook is found', async () => {
    const { server, setList } = await renderWithList(
      buildRulebookList([], { searchStatus: 'searching' }),
    );
    const answerEvents = server.routes['POST /ask'];
    server.routes['POST /ask'] = buildErrorReply(409, 'noRulebook');
    await submitQuestion();
    await screen.findByText('Looking for the rulebook');

    server.routes['POST /ask'] = answerEvents;
    setList(buildRulebookList([buildRulebook()]));

    expect(await screen.findByText('There is no limit.')).toBeOnTheScreen();
  });

  test('shows the reading progress of an added file', async () => {
    const { services, acceptRulebook } = await renderWithList(EXHAUSTED_LIST);
    acceptRulebook(UPLOAD_ROUTE, PROCESSING_RULEBOOK);

    await chooseFile(services);

    expect(await screen.findByText('Reading page 2 of 4')).toBeOnTheScreen();
  });

  test('refuses a file over the size limit without sending it', async () => {
    const { services, server } = await renderWithList(EXHAUSTED_LIST);

    await chooseFile(services, { size: MAX_RULEBOOK_BYTES + 1 });

    expect(await screen.findByText(/larger than 100 MB/)).toBeOnTheScreen();
    expect(server.listRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  test('accepts a link typed without its scheme', async () => {
    const { server, acceptRulebook } = await renderWithList(EXHAUSTED_LIST);
    acceptRulebook(LINK_ROUTE, PROCESSING_RULEBOOK);
    await pressButton('Add a rulebook');

    await enterText('Or paste a link to a PDF', ' publisher.test/rules.pdf ');
    await pressButton('Add from link');

    await screen.findByText('Reading page 2 of 4');
    expect(server.listRequests(LINK_ROUTE)[0].body.url).toBe('https://publisher.test/rules.pdf');
  });

  test('ignores the return key while a link is being sent', async () => {
    const { server } = await renderWithList(EXHAUSTED_LIST);
    server.routes[LINK_ROUTE] = () => new Promise(() => {});
    await pressButton('Add a rulebook');
    await enterText('Or paste a link to a PDF', 'publisher.test/rules.pdf');
    const field = screen.getByLabelText('Or paste a link to a PDF');

    await act(async () => void fireEvent(field, 'submitEditing'));
    await act(async () => void fireEvent(field, 'submitEditing'));

    expect(server.listRequests(LINK_ROUTE)).toHaveLength(1);
  });

  test('names the cause when reading fails', async () => {
    const failure = { status: 'failed', origin: 'player', failure: 'passwordProtected' };

    await renderWithList(buildRulebookList([buildRulebook(failure)]));

    expect(await screen.findByText(/locked with a password/)).toBeOnTheScreen();
  });
});

describe('a ready rulebook', () => {
  test('names its language when that is not the language of the user', async () => {
    await renderWithList(buildRulebookList([buildRulebook({ lang: 'de' })]));

    expect(await screen.findByText('This rulebook is in German')).toBeOnTheScreen();
  });

  test('turns its page when a screen reader adjusts the slider', async () => {
    await renderWithList(buildRulebookList([buildRulebook({ pageCount: 20 })]));
    await pressButton('1 rulebook');
    await pressButton(/^Backgammon rules/);

    await fireEventAsync(screen.getByLabelText('Page 1 of 20'), 'valueChange', 20);

    expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
  });

  test('is excluded from questions once switched off', async () => {
    const { server } = await openOptions(buildRulebook());

    await fireEventAsync(screen.getByLabelText('Use for answers'), 'valueChange', false);

    await pressButton('Close');
    await pressButton('Close');
    await submitQuestion();
    await screen.findByText('There is no limit.');
    expect(server.listRequests('POST /ask')[0].body.excludedRulebookIds).toEqual([RULEBOOK_ID]);
  });

  test('keeps every page on the phone', async () => {
    const { services } = await openOptions(buildRulebook());

    await fireEventAsync(screen.getByLabelText('Keep on this phone'), 'valueChange', true);

    await pressButton('Close');
    await screen.findByText(/On this phone/);
    expect(await services.files.listFiles(`rulebooks/${RULEBOOK_ID}`)).toHaveLength(4);
  });

  test('can be renamed by the player who added it', async () => {
    const { acceptRulebook } = await openOptions(buildRulebook({ origin: 'player' }));
    acceptRulebook(
      `PATCH /rulebooks/${RULEBOOK_ID}`,
      buildRulebook({ origin: 'player', title: 'Club' }),
    );
    await pressButton('Rename');

    await enterText('Title', 'Club');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Club' })).toBeOnTheScreen();
  });

  test('can be reported when the server found it', async () => {
    const reportRoute = `POST /rulebooks/${RULEBOOK_ID}/reports`;
    const { server } = await openOptions(
      buildRulebook({ origin: 'found', sourceUrl: 'https://publisher.test/rules.pdf' }),
    );
    server.routes[reportRoute] = '';

    await pressButton('Report a problem');
    await fireEventAsync.press(screen.getByRole('radio', { name: 'It’s for another game' }));

    await screen.findByText('Reported. Thank you.');
    expect(server.listRequests(reportRoute)[0].body).toEqual({ reason: 'wrongGame' });
  });
});
