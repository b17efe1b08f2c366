import { getButton, openTab } from '../support/app.js';
import { getQuestionField, openAskForGame } from '../support/ask.js';
import { expect, test } from '../support/fixtures.js';
import { listControlsOnHinge, setHinge } from '../support/fold.js';
import { chooseMenuAction, getPanel, tapLife } from '../support/table.js';

const QUESTION = 'What happens when I roll doubles?';

for (const orientation of ['vertical', 'horizontal']) {
  test(`nothing crosses a ${orientation} hinge, and folding loses no state`, async ({ page }) => {
    const expectClearHinge = () =>
      expect.poll(() => listControlsOnHinge(page, orientation)).toEqual([]);
    await openAskForGame(page, 'Backgammon');
    await getQuestionField(page).fill(QUESTION);

    await setHinge(page, orientation);
    await expect(page.getByTestId('detail-pane')).toBeVisible();
    await expect(getQuestionField(page)).toBeFocused();
    for (const tabName of ['Ask', 'Log', 'Discover', 'Profile', 'Table']) {
      await openTab(page, tabName);
      await page.getByTestId('detail-pane').getByRole('heading').first().waitFor();
      await expectClearHinge();
    }

    await getButton(page, 'Add a player').click();
    await getButton(page, 'Start game').click();
    await tapLife(page, 2, -3);
    await expect(page.getByTestId('detail-pane')).toBeHidden();
    await expectClearHinge();
    await getButton(page, 'Game menu').click();
    await getButton(page, 'Close').click({ trial: true });
    await expectClearHinge();
    await getButton(page, 'Close').click();

    await setHinge(page, null);
    await expect.poll(() => listControlsOnHinge(page, orientation)).toContain('Player 1');
    await expect(getPanel(page, 'Player 3')).toHaveAttribute('aria-valuenow', '17');
    await chooseMenuAction(page, 'Minimise');
    await openTab(page, 'Ask');
    await expect(getQuestionField(page)).toHaveValue(QUESTION);
  });
}
