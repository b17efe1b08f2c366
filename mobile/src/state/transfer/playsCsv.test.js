import Papa from 'papaparse';
import { buildPlayPlayer, storePlays } from '../../../tests/support/playBuilders.js';
import { createTestRuntime } from '../../../tests/support/testRuntime.js';
import { ignoreProgress } from '../../../tests/support/transfer.js';
import { exportPlaysCsv } from './exportFiles.js';

async function exportCsv(overridesList, language = 'en') {
  const { runtime, database, services } = await createTestRuntime();
  await runtime.i18n.changeLanguage(language);
  await database.write((connection) => storePlays(connection, overridesList));
  const { path } = await exportPlaysCsv(runtime, ignoreProgress);
  return Buffer.from(await services.files.readBytes(services.files.getUri(path))).toString();
}

const parseRows = (text, delimiter = ',') =>
  Papa.parse(text, { delimiter, header: true, skipEmptyLines: true }).data;

test('writes one row for each play, with numeric scores as numbers', async () => {
  const players = [buildPlayPlayer('Zoë', { score: '−3', isWinner: true })];

  const text = await exportCsv([{}, { players, note: 'Said "never,\nagain"' }]);

  expect(parseRows(text)).toMatchObject([
    { Date: '2027-01-09', Winners: 'Zoë', 'Score 1': '-3', Note: 'Said "never,\nagain"' },
    { Game: 'Backgammon', Minutes: '30', 'Player 2': 'Ben' },
  ]);
});

test('starts with a byte order mark', async () => {
  expect(await exportCsv([])).toMatch(/^\uFEFF"Date"/);
});

test.each(['=1+1', ' +49 Club', '@home', '-x', '007', '3/4', '1e5', 'TRUE'])(
  'keeps the name %j as text',
  async (name) => {
    const [row] = parseRows(await exportCsv([{ place: name, players: [buildPlayPlayer(name)] }]));

    expect(row).toMatchObject({ Place: `'${name}`, 'Player 1': `'${name}` });
  },
);

test('uses semicolons and decimal commas in German', async () => {
  const text = await exportCsv([{ players: [buildPlayPlayer('Ada', { score: '7.5' })] }], 'de');

  expect(parseRows(text, ';')).toMatchObject([{ Spiel: 'Backgammon', 'Punkte 1': '7,5' }]);
});
