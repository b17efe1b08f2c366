import { getButton, getText, sendApiRequest } from '../support/app.js';
import { getQuestionField, getSourceChip, openAskForGame, submitQuestion } from '../support/ask.js';
import { expect, test } from '../support/fixtures.js';

const QUESTION = 'What happens when I roll doubles?';
const BACKGAMMON_ID = '2397';

/** Records each text that the answer bubble shows, in `globalThis.answerTexts`. */
function recordAnswerTexts() {
  globalThis.answerTexts = new Set();
  new MutationObserver(() => {
    const answer = document.querySelector('[data-testid=answerText]');
    if (answer) globalThis.answerTexts.add(answer.textContent);
  }).observe(document.body, { subtree: true, childList: true, characterData: true });
}

const getRulebookRow = (page) => getButton(page, /\d pages/).first();

test.beforeEach(({ page }) => openAskForGame(page, 'Backgammon'));

test('acceptance 1: the 11th question opens the Paywall and is not stored', async ({ page }) => {
  const request = { gameId: BACKGAMMON_ID, text: QUESTION, language: 'en' };
  await Promise.all(
    Array.from({ length: 10 }, () => sendApiRequest(page, 'POST', '/ask', request)),
  );

  await submitQuestion(page, QUESTION);

  await expect(page).toHaveURL(/\/paywall/);
  await page.goBack();
  await expect(getQuestionField(page)).toHaveValue(QUESTION);
  await getButton(page, 'History').click();
  await expect(getText(page, 'No questions yet')).toBeVisible();
});

test('acceptance 2: an answer streams, cites a page and is listed in History', async ({ page }) => {
  await page.evaluate(recordAnswerTexts);

  await submitQuestion(page, QUESTION);

  await expect(getSourceChip(page)).toBeVisible();
  expect(await page.evaluate(() => globalThis.answerTexts.size)).toBeGreaterThan(2);
  await expect(getButton(page, '9 left this week')).toBeVisible();
  await getButton(page, 'History').click();
  await expect(page.getByRole('button', { name: QUESTION })).toBeVisible();
});

test('acceptance 3: an absent rule gets no text and uses no question', async ({ page }) => {
  await submitQuestion(page, 'Is there a time limit per move?');

  await expect(getText(page, 'No rule found for this')).toBeVisible();
  await expect(page.getByTestId('answerText')).toHaveCount(0);
  const response = await sendApiRequest(page, 'GET', '/me');
  expect(await response.json()).toMatchObject({ questionsUsedThisWeek: 0 });
});

test('a source chip opens its page with the passage highlighted in view', async ({ page }) => {
  await submitQuestion(page, QUESTION);

  await getSourceChip(page).click();

  await expect(page.getByTestId('highlight').first()).toBeInViewport({ ratio: 0.95 });
});

test('spreading two fingers enlarges a page', async ({ page, context }) => {
  await getButton(page, /rulebooks?$/).click();
  await getRulebookRow(page).click();
  const image = page.getByRole('img', { name: /^Page 1 of/ });
  // Hovering waits until the sheet has stopped moving.
  await image.hover();
  const { width } = await image.boundingBox();

  const session = await context.newCDPSession(page);
  await session.send('Input.synthesizePinchGesture', {
    x: 195,
    y: 420,
    scaleFactor: 3,
    gestureSourceType: 'touch',
  });

  expect((await image.boundingBox()).width).toBeGreaterThan(1.5 * width);
});

test('a rulebook kept on the phone opens offline after a relaunch', async ({ page, context }) => {
  await getButton(page, /rulebooks?$/).click();
  await getButton(page, /^Options for/)
    .first()
    .click();
  await page.getByRole('switch', { name: /Keep on this phone/ }).click();
  await getText(page, /On this phone$/).waitFor();
  await page.reload();
  await getQuestionField(page).waitFor();
  await context.setOffline(true);

  await getButton(page, /rulebooks?$/).click();
  await getRulebookRow(page).click();
  await getButton(page, 'Next page').click();

  await expect(page.getByRole('img', { name: /^Page 2 of/ })).toBeVisible();
});

test('a file that is not a PDF is refused with that cause', async ({ page }) => {
  await getButton(page, /rulebooks?$/).click();
  await getButton(page, 'Add a rulebook').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a PDF').click();

  const file = { name: 'notes.pdf', mimeType: 'application/pdf', buffer: Buffer.from('Notes') };
  await (await fileChooser).setFiles(file);

  await expect(getText(page.getByRole('dialog'), /That isn’t a PDF/)).toBeVisible();
});

test('swiping a question left deletes it from History', async ({ page }) => {
  await submitQuestion(page, QUESTION);
  await getSourceChip(page).waitFor();
  await getButton(page, 'History').click();

  await page.getByRole('button', { name: QUESTION }).hover({ position: { x: 320, y: 40 } });
  await page.mouse.down();
  await page.mouse.move(40, 180, { steps: 10 });
  await page.mouse.up();

  await expect(getText(page, 'No questions yet')).toBeVisible();
});
