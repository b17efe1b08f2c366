import { BACKGAMMON, buildPlay, buildPlayPlayer } from '../../../tests/support/playBuilders.js';
import { buildFormValues, createPlayFormSchema } from './playForm.js';

const today = '2027-01-09';
const buildValues = (overrides) =>
  buildFormValues({ ...buildPlay(0, overrides), game: BACKGAMMON, expansions: [] });

const RULE_VIOLATIONS = [
  [{ durationMin: null }, 'plays.form.invalidDuration'],
  [{ durationMin: 1441 }, 'plays.form.invalidDuration'],
  [{ playedAt: '2027-01-10' }, 'plays.form.futureDate'],
  [{ players: [] }, 'plays.form.missingPlayers'],
  [{ players: [buildPlayPlayer('Ada', { score: '7.5' })] }, 'plays.form.invalidScore'],
  [{ quantity: 0 }, 'plays.form.invalidQuantity'],
];

test.each([1, 1440])('accepts a duration of %d minutes', (durationMin) => {
  const fields = createPlayFormSchema({ today }).parse(buildValues({ durationMin }));

  expect(fields.durationMin).toBe(durationMin);
});

test.each(['0', '-5', '1.5', '1e2'])('refuses the typed duration %j', (duration) => {
  const { error } = createPlayFormSchema({ today }).safeParse({ ...buildValues(), duration });

  expect(error.issues).toMatchObject([{ message: 'plays.form.invalidDuration' }]);
});

test.each(RULE_VIOLATIONS)('refuses a new play with %j', (overrides, expectedMessage) => {
  const { error } = createPlayFormSchema({ today }).safeParse(buildValues(overrides));

  expect(error.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});

test.each(RULE_VIOLATIONS)('keeps %j in a play that was stored with it', (overrides) => {
  const storedValues = buildValues(overrides);

  expect(createPlayFormSchema({ today, storedValues }).parse(storedValues)).toMatchObject(
    overrides,
  );
});
