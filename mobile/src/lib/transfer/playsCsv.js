import Papa from 'papaparse';
import { isCustomGameId } from '../games.js';
import { parseScore } from '../plays/score.js';
import { protectText } from './spreadsheetText.js';

const joinNames = (items) => protectText(items.map((item) => item.name).join(', '));

const PLAY_COLUMNS = {
  date: (play) => play.playedAt,
  game: (play) => protectText(play.game.name),
  gameId: (play) => (isCustomGameId(play.gameId) ? null : Number(play.gameId)),
  duration: (play) => play.durationMin,
  place: (play) => protectText(play.place),
  quantity: (play) => play.quantity,
  winners: (play) => joinNames(play.players.filter((player) => player.isWinner)),
  expansions: (play) => joinNames(play.expansions),
  note: (play) => protectText(play.note),
};

/**
 * Creates the formatter of a CSV file with one row for each play.
 * @param {object} options
 * @param {number} options.seatCount The number of player and score column pairs.
 * @param {string} options.decimalSeparator Where it is a comma, spreadsheets split at semicolons.
 * @param {(column: string, number?: number) => string} options.getColumnTitle
 */
export function createCsvFormatter({ seatCount, decimalSeparator, getColumnTitle }) {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  const seats = Array.from({ length: seatCount }, (_, seat) => seat);
  // Quoting all text keeps it in one cell when a spreadsheet splits at the other delimiter too.
  const quotes = (value) => typeof value === 'string' && value !== '';
  const formatRows = (rows) => `${Papa.unparse(rows, { delimiter, quotes })}\r\n`;

  function listPlayerCells({ name, score } = { name: '', score: null }) {
    const number = parseScore(score)?.toString().replace('.', decimalSeparator);
    return [protectText(name), number ?? protectText(score ?? '')];
  }

  const listPlayCells = (play) => [
    ...Object.values(PLAY_COLUMNS).map((getCell) => getCell(play)),
    ...seats.flatMap((seat) => listPlayerCells(play.players[seat])),
  ];
  const titles = [
    ...Object.keys(PLAY_COLUMNS).map((column) => getColumnTitle(column)),
    ...seats.flatMap((seat) => ['player', 'score'].map((name) => getColumnTitle(name, seat + 1))),
  ];

  return {
    // Excel reads a file as UTF-8 only when it starts with a byte order mark.
    header: `${Papa.BYTE_ORDER_MARK}${formatRows([titles])}`,
    formatPlays: (plays) => formatRows(plays.map(listPlayCells)),
  };
}
