import { getAnswerText } from '../lib/questions.js';
import { normalizeSearchText } from '../lib/text.js';
import { upsertRows } from './upsertRows.js';

/** @typedef {import('../lib/questions.js').Question} Question */

const PAGE_SIZE = 40;

const COLUMNS = [
  'id',
  'gameId',
  'text',
  'previousText',
  'searchText',
  'status',
  'answerSegments',
  'sources',
  'uncoveredText',
  'searchedPageCount',
  'viaVoice',
  'createdAt',
];

const SELECT_WITH_GAME = `
  SELECT questions.*, json_object(
    'id', games.id, 'name', name, 'thumbnailUrl', thumbnailUrl, 'themeColor', themeColor
  ) AS game
  FROM questions JOIN games ON games.id = gameId`;

/** @returns {Question} */
export function parseQuestionRow({ searchText, ...row }) {
  return {
    ...row,
    answerSegments: JSON.parse(row.answerSegments),
    sources: JSON.parse(row.sources),
    viaVoice: Boolean(row.viaVoice),
  };
}

const parseRowWithGame = (row) => ({ ...parseQuestionRow(row), game: JSON.parse(row.game) });

/** @param {Question[]} questions */
export function saveQuestions(connection, questions) {
  const rows = questions.map((question) => ({
    ...question,
    searchText: normalizeSearchText(`${question.text} ${getAnswerText(question)}`),
  }));
  return upsertRows(connection, { table: 'questions', columns: COLUMNS }, rows);
}

export function deleteQuestion(connection, questionId) {
  return connection.runAsync('DELETE FROM questions WHERE id = ?', [questionId]);
}

/** Returns the question with its `game`, or null. */
export async function findQuestion(connection, questionId) {
  const row = await connection.getFirstAsync(`${SELECT_WITH_GAME} WHERE questions.id = ?`, [
    questionId,
  ]);
  return row && parseRowWithGame(row);
}

/** Lists a page of questions whose text, answer or game has each word of `query`, newest first. */
export async function listQuestions(connection, { query, cursor }) {
  const rows = await connection.getAllAsync(
    `${SELECT_WITH_GAME}
     WHERE ($createdAt IS NULL OR (createdAt, questions.id) < ($createdAt, $id))
       AND NOT EXISTS (
         SELECT 1 FROM json_each($words)
         WHERE instr(searchText, value) = 0 AND instr(searchName, value) = 0
       )
     ORDER BY createdAt DESC, questions.id DESC LIMIT ${PAGE_SIZE}`,
    {
      $createdAt: cursor?.createdAt ?? null,
      $id: cursor?.id ?? null,
      $words: JSON.stringify(normalizeSearchText(query).match(/\S+/g) ?? []),
    },
  );
  const lastRow = rows[PAGE_SIZE - 1];
  return {
    items: rows.map(parseRowWithGame),
    nextCursor: lastRow && { createdAt: lastRow.createdAt, id: lastRow.id },
  };
}
