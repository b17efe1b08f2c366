import { createEmail, signIn } from '../support/account.js';
import { getButton, getText, openTab, pickGame } from '../support/app.js';
import { getSourceChip, submitQuestion } from '../support/ask.js';
import { UNFOLDED_VIEWPORTS } from '../support/fold.js';
import { test } from '../support/screenshots.js';
import { holdFingers, tapLife } from '../support/table.js';

for (const [orientation, viewport] of Object.entries(UNFOLDED_VIEWPORTS)) {
  test.describe(`${orientation} hinge`, () => {
    test.use({ viewport });

    test('Ask and Table', async ({ page, captureScreen }) => {
      await page.goto(`/?fold=${orientation}`);
      await getButton(page, /Backgammon/).waitFor();
      await captureScreen(`fold-${orientation}-ask-empty`);
      await getButton(page, 'Choose a game').click();
      await pickGame(page, 'Backgammon');
      await submitQuestion(page, 'What happens when I roll doubles?');
      await getSourceChip(page).waitFor();
      await page.getByTestId('highlight').first().waitFor();
      await captureScreen(`fold-${orientation}-ask`);

      await openTab(page, 'Table');
      const area = await page.getByTestId('touch-area').boundingBox();
      const liftFingers = await holdFingers(
        page,
        [0.25, 0.75].map((share) => ({
          x: area.x + share * area.width,
          y: area.y + 0.6 * area.height,
        })),
      );
      await captureScreen(`fold-${orientation}-table`);
      await liftFingers();
      for (let count = 0; count < 3; count += 1) await getButton(page, 'Add a player').click();
      await getButton(page, 'Start game').click();
      await tapLife(page, 0, -3);
      await captureScreen(`fold-${orientation}-counter`);
      await getButton(page, 'Game menu').click();
      await getButton(page, 'Close').click({ trial: true });
      await captureScreen(`fold-${orientation}-counter-menu`);
    });

    test('Log, Discover and Profile', async ({ page, captureScreen }) => {
      const detailPane = page.getByTestId('detail-pane');
      await page.goto(`/log?demo&fold=${orientation}`);
      await getButton(page, /3 photos/).click();
      await getButton(detailPane, /^Photo 1/).waitFor();
      await captureScreen(`fold-${orientation}-log`);
      await getButton(detailPane, /^Photo 1/).click();
      await getButton(page, 'Close').click({ trial: true });
      await captureScreen(`fold-${orientation}-photo`);
      await getButton(page, 'Close').click();

      await openTab(page, 'Discover');
      await getButton(detailPane, /^Ask about/).waitFor();
      await captureScreen(`fold-${orientation}-discover`);
      await openTab(page, 'Profile');
      await getText(detailPane, 'Backgammon').waitFor();
      await captureScreen(`fold-${orientation}-profile`);
    });

    test('music, a toast and a room', async ({ page, captureScreen }) => {
      await signIn(page, createEmail());
      await page.goto(`/discover?fold=${orientation}`);
      await getButton(page, 'Music').click();
      await getText(page.getByRole('dialog'), /^(Composing|Original) ·/).waitFor();
      await captureScreen(`fold-${orientation}-music`);
      await getButton(page, 'Close').click();
      await page.getByRole('checkbox', { name: 'Collection' }).click();
      await page.getByRole('checkbox', { name: 'Owned' }).click();
      await getButton(page, 'Undo').hover();
      await captureScreen(`fold-${orientation}-toast`);

      await openTab(page, 'Table');
      await getButton(page, 'Open room').click();
      await getButton(page, 'Play as Player 1').click();
      await getButton(page, 'Share link').waitFor();
      await captureScreen(`fold-${orientation}-room`);
    });
  });
}
