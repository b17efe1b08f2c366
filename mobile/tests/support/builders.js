import { buildMinimalGame } from '../../src/lib/games.js';

/** A Saturday. */
export const TEST_TIME = new Date('2027-01-09T12:00:00Z');

export const buildUuid = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export function buildGame(overrides) {
  return {
    ...buildMinimalGame({ id: '2397', name: 'Backgammon' }),
    minPlayers: 2,
    maxPlayers: 2,
    playingTimeMin: 30,
    ...overrides,
  };
}

export function buildUser(overrides) {
  return {
    id: buildUuid(1),
    isAnonymous: true,
    isPro: false,
    weeklyQuota: 10,
    questionsUsedThisWeek: 0,
    weekStart: '2027-01-04',
    language: 'en',
    iconChoice: 'default',
    ...overrides,
  };
}
