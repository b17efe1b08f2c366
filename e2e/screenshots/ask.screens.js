import { getButton, getText } from '../support/app.js';
import { getSourceChip, openAskForGame, submitQuestion } from '../support/ask.js';
import { pickFiles } from '../support/plays.js';
import { test } from '../support/screenshots.js';

function buildSource(rulebookTitle, page) {
  const [id, rulebookId] = [crypto.randomUUID(), crypto.randomUUID()];
  const passage = { section: 'Scoring', excerpt: '', lang: 'en', rects: [] };
  return { id, rulebookId, rulebookTitle, page, pageCount: 4, ...passage };
}

/** Replaces the next answer with `events`, for outcomes that the starter rulebooks do not give. */
function scriptAnswer(page, events) {
  const body = events.map(([name, data]) => `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
  const reply = { contentType: 'text/event-stream', body: body.join('') };
  return page.route('**/ask', (route) => route.fulfill(reply), { times: 1 });
}

test('asking', async ({ page, captureScreen }) => {
  await page.goto('/');
  await getText(page, 'Or try one of these').waitFor();
  await captureScreen('ask-welcome');
  await getButton(page, 'Choose a game').click();
  await getText(page, 'Suggested').waitFor();
  await captureScreen('ask-game-picker');

  await openAskForGame(page, 'Backgammon');
  await getButton(page, 'Who goes first?').waitFor();
  await captureScreen('ask-suggestions');
  await submitQuestion(page, 'Can I stack more than five on a point?');
  await getSourceChip(page).waitFor();
  await captureScreen('ask-answer');
  await submitQuestion(page, 'is there a time limit per move');
  await getText(page, 'No rule found for this').waitFor();
  await captureScreen('ask-not-found');

  await getSourceChip(page).click();
  await page.getByTestId('highlight').first().click({ trial: true });
  await captureScreen('ask-source');
  await getButton(page, 'Close').click();
  await getButton(page, 'Not what I asked').click();
  await getSourceChip(page).waitFor();
  await captureScreen('ask-alternatives');
  await getButton(page, 'Close').click();

  await getButton(page, 'History').click();
  await page.getByRole('searchbox').waitFor();
  await captureScreen('history-list');
  await getButton(page, /Can I stack/).click();
  await getSourceChip(page).waitFor();
  await captureScreen('history-question');
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill('dragons');
  await getText(page, 'No matching questions').waitFor();
  await captureScreen('history-no-matches');
});

test('answer outcomes', async ({ page, context, captureScreen }) => {
  await openAskForGame(page, 'Hearts');
  await scriptAnswer(page, [
    ['token', { text: 'The game ends when a player reaches 100 points.', isRuling: true }],
    ['token', { text: '\n\nPlay until someone has 50 points.', isRuling: true, sourceIndex: 1 }],
    ['sources', { items: [buildSource('Hearts rules', 3), buildSource('Club rules', 1)] }],
    ['done', { id: crypto.randomUUID(), status: 'conflicting' }],
  ]);
  await submitQuestion(page, 'What score ends the game?');
  await getSourceChip(page).waitFor();
  await captureScreen('ask-conflicting');

  await scriptAnswer(page, [
    ['token', { text: 'Each heart counts one point.', isRuling: true }],
    ['sources', { items: [buildSource('Hearts rules', 3)] }],
    ['flag', { status: 'partial', uncoveredText: 'can we trade tricks' }],
    ['done', { id: crypto.randomUUID(), status: 'partial' }],
  ]);
  await submitQuestion(page, 'What is a heart worth, and can we trade tricks?');
  await getText(page, /We found nothing/).waitFor();
  await captureScreen('ask-partial');

  await scriptAnswer(page, [['token', { text: 'The player who holds the two', isRuling: true }]]);
  await submitQuestion(page, 'Who leads first?');
  await getButton(page, 'Retry').waitFor();
  await captureScreen('ask-failed');
  await context.setOffline(true);
  await getText(page, 'You’re offline').waitFor();
  await captureScreen('ask-offline');
});

test('rulebooks', async ({ page, captureScreen }) => {
  await openAskForGame(page, 'Chess');
  await getButton(page, /\d rulebooks?$/).click();
  await getButton(page, 'Add a rulebook').waitFor();
  await captureScreen('rulebooks-list');
  await getButton(page, /^Chess rules/).click();
  await page.getByRole('img', { name: /^Page 1 of/ }).waitFor();
  await captureScreen('rulebooks-reader');
  await getButton(page, 'Close').click();
  await getButton(page, /^Options for/)
    .first()
    .click();
  await getText(page, 'Use for answers').waitFor();
  await captureScreen('rulebooks-options');
});

test('a game without a rulebook', async ({ page, captureScreen }) => {
  await openAskForGame(page, 'Azul');
  await getText(page, 'No rulebook yet').waitFor();
  await captureScreen('ask-no-rulebook');
  await getButton(page, 'Add a rulebook').click();
  await getButton(page, 'Add from link').click();
  await page.getByRole('alert').waitFor();
  await captureScreen('rulebooks-add');
  const file = { name: 'Azul rules.pdf', mimeType: 'application/pdf', buffer: Buffer.from('text') };
  await pickFiles(page, 'Choose a PDF', file);
  await getText(page, /couldn’t be added/).waitFor();
  await captureScreen('rulebooks-upload-failed');
  await page.goto('/history');
  await getText(page, 'No questions yet').waitFor();
  await captureScreen('history-empty');
});
