import { BACKGAMMON, CHESS, storePlays } from '../../../tests/support/playBuilders.js';
import { openMigratedConnection } from '../../../tests/support/testDatabase.js';
import { readPlayCounts } from './counts.js';

test('adds up the quantities of plays, for their games and their expansions', async () => {
  const connection = await openMigratedConnection();
  await storePlays(connection, [{ quantity: 3 }, { expansionIds: [CHESS.id] }]);

  const playCounts = await readPlayCounts(connection);

  expect(Object.fromEntries(playCounts)).toEqual({ [BACKGAMMON.id]: 4, [CHESS.id]: 1 });
});
