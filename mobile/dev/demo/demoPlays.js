import { formatCalendarDate, shiftCalendarDate } from '../../src/lib/calendarDate.js';
import { PLAYER_COLORS } from '../../src/lib/playerStyles.js';
import { addPlayer, createLineup, setScore, toggleWinner } from '../../src/lib/plays/lineup.js';
import { PLAY_DEFAULTS, playSchema } from '../../src/lib/plays/playRecord.js';

const NIGHT_COUNT = 60;
const PLACES = ['Home', 'Home', 'Corner café', 'Ben’s flat', 'Library club'];
const NOTES = [
  'Decided on the very last turn.',
  'A rematch has been demanded.',
  'We had the scoring wrong until halfway through.',
  'The cat sat on the table for ten minutes.',
];

/** How the group plays each starter game. */
export const DEMO_GAMES = {
  hearts: { id: '6887', seatCount: 4, durationMin: 55, maxScore: 110, isLowestScoreBest: true },
  backgammon: { id: '2397', seatCount: 2, durationMin: 25 },
  dominoes: { id: '2394', seatCount: 4, durationMin: 40, maxScore: 75, mode: 'teams' },
  go: { id: '188', seatCount: 2, durationMin: 80, maxScore: 90 },
  cribbage: { id: '2398', seatCount: 3, durationMin: 35, maxScore: 121 },
  chess: { id: '171', seatCount: 2, durationMin: 45 },
  mancala: { id: '2448', seatCount: 2, durationMin: 15, maxScore: 30 },
  checkers: { id: '2083', seatCount: 2, durationMin: 20 },
};

export const buildDemoId = (index) => `de300000-0000-4000-8000-${String(index).padStart(12, '0')}`;

/** The first player is "me". */
export const DEMO_PLAYERS = ['Ada', 'Ben', 'Cleo', 'Dev', 'Elif', 'Femi'].map((name, index) => ({
  id: buildDemoId(index),
  name,
  color: PLAYER_COLORS[index],
}));

/** Returns a Lehmer generator with a fixed seed, so that every load gives the same plays. */
function createRandom() {
  const modulus = 2 ** 31 - 1;
  let state = 20_270_109;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

/** Draws one of `items`, favouring the first ones. */
const drawItem = (items, random) => items[Math.floor(random() ** 1.8 * items.length)];

function buildLineup({ seatCount, maxScore, ...rules }, random) {
  let lineup = addPlayer(createLineup({ ...PLAY_DEFAULTS, ...rules }), DEMO_PLAYERS[0]);
  while (lineup.players.length < seatCount) {
    lineup = addPlayer(lineup, drawItem(DEMO_PLAYERS, random));
  }
  if (!maxScore) return toggleWinner(lineup, Math.floor(random() * seatCount));
  const drawScore = () => String(Math.round(maxScore * (0.3 + 0.7 * random())));
  return lineup.players.reduce((scored, _, seat) => setScore(scored, seat, drawScore()), lineup);
}

/** Builds 150 plays on 60 game nights, the latest of them today. */
export function buildDemoPlays(now) {
  const random = createRandom();
  const games = Object.values(DEMO_GAMES);
  const plays = [];
  let playedAt = formatCalendarDate(now);

  for (let nightIndex = 0; nightIndex < NIGHT_COUNT; nightIndex += 1) {
    const place = PLACES[(nightIndex * 2) % PLACES.length];
    for (let round = 0; round < 2 + (nightIndex % 2); round += 1) {
      const index = plays.length;
      const game = games[index] ?? drawItem(games, random);
      const createdAt = new Date(now.getTime() - index * 60_000).toISOString();
      plays.push({
        ...PLAY_DEFAULTS,
        ...buildLineup(game, random),
        id: buildDemoId(1000 + index),
        gameId: game.id,
        playedAt,
        durationMin: 5 * Math.round((game.durationMin * (0.7 + 0.6 * random())) / 5),
        place,
        note: index % 9 === 0 ? NOTES[index % NOTES.length] : '',
        createdAt,
        updatedAt: createdAt,
      });
    }
    playedAt = shiftCalendarDate(playedAt, -2 - Math.floor(random() * Math.min(8, nightIndex)));
  }
  return plays.map((play) => playSchema.parse(play));
}
