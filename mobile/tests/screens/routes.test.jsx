import { readdirSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { saveQuestions } from '../../src/db/questions.js';
import { buildQuestion } from '../support/askBuilders.js';
import { advanceTime } from '../support/counter.js';
import { storeOwnedGames, storeWishedGame } from '../support/libraryBuilders.js';
import { BACKGAMMON, CHESS, storePlays } from '../support/playBuilders.js';
import { renderApp } from '../support/renderApp.jsx';
import { ACCOUNT, PLAY_ID } from '../support/syncBuilders.js';

const QUESTION = buildQuestion();
const RECORD_IDS = { game: BACKGAMMON.id, play: PLAY_ID, question: QUESTION.id };

const buildUrl = (fileName) =>
  `/${fileName}`
    .replace(/\(tabs\)\/|(index)?\.jsx$/g, '')
    .replace(/(\w+)\/\[id\]/, (_match, type) => `${type}/${RECORD_IDS[type]}`);

const URLS = readdirSync(path.join(__dirname, '../../app'), { recursive: true })
  .filter((fileName) => fileName.endsWith('.jsx') && !fileName.includes('_layout'))
  .map(buildUrl);

const storeRecords = ({ database }) =>
  database.write(async (connection) => {
    await storePlays(connection, [{}]);
    await storeOwnedGames(connection, [BACKGAMMON]);
    await storeWishedGame(connection, CHESS);
    await saveQuestions(connection, [QUESTION]);
  });

test.each(URLS)('a link to %s opens a screen', async (url) => {
  await renderApp({ url, user: ACCOUNT, prepare: storeRecords });

  await advanceTime(100);

  expect(screen.getAllByRole(/button|tab/)).not.toEqual([]);
  expect(screen.queryByText('Quibble hit a problem')).toBeNull();
});
