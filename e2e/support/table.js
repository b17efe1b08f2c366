import { getButton } from './app.js';

export const getPanel = (page, name) => page.getByRole('slider', { name });

/** Opens the Table tab and seats a player for each of `names`. */
export async function seatPlayers(page, names) {
  await page.goto('/table');
  for (const [seat, name] of names.entries()) {
    if (seat >= 2) await getButton(page, 'Add a player').click();
    await getButton(page, `Edit Player ${seat + 1}`).click();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await getButton(page, 'Done').click();
  }
}

/** Taps the plus or minus half of a panel until its life has changed by `delta`. */
export async function tapLife(page, seat, delta) {
  const zone = page.getByTestId(`${delta > 0 ? 'plus' : 'minus'}-${seat}`);
  for (let count = 0; count < Math.abs(delta); count += 1) await zone.tap();
}

export async function chooseMenuAction(page, name) {
  await getButton(page, 'Game menu').click();
  await getButton(page, name).click();
}

/** Puts a finger on each of `points` at once. Returns the function that lifts them all. */
export async function holdFingers(page, points) {
  const session = await page.context().newCDPSession(page);
  const touchPoints = points.map(({ x, y }, id) => ({ id, x, y }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  return (type = 'touchEnd') => session.send('Input.dispatchTouchEvent', { type, touchPoints: [] });
}

export const FOUR_FINGERS = [
  { x: 100, y: 410 },
  { x: 285, y: 450 },
  { x: 110, y: 650 },
  { x: 280, y: 700 },
];
