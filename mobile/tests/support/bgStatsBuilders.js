import { buildUuid } from './builders.js';

/** BG Stats writes some UUIDs in upper case. */
const buildBgStatsUuid = (index) => buildUuid(index).replace(/^0/, 'A');

export function buildBgStatsGame(id, overrides) {
  return { id, uuid: buildBgStatsUuid(100 + id), name: 'Chess', bggId: 171, ...overrides };
}

export function buildBgStatsPlay(index, overrides) {
  return {
    uuid: buildBgStatsUuid(1000 + index),
    playDate: '2026-03-14 23:30:00',
    durationMin: 0,
    gameRefId: 1,
    locationRefId: 1,
    bggId: 0,
    ignored: false,
    usesTeams: false,
    playerScores: [
      { playerRefId: 1, score: '31+3', winner: true, startPlayer: true, seatOrder: 0 },
      { playerRefId: 2, score: null, winner: false, startPlayer: false, seatOrder: 0 },
    ],
    expansionPlays: [],
    ...overrides,
  };
}

export function buildBgStatsExport(overrides) {
  return {
    players: [
      { id: 1, uuid: buildBgStatsUuid(1), name: 'Ada' },
      { id: 2, uuid: buildBgStatsUuid(2), name: 'Zoë' },
    ],
    locations: [{ id: 1, uuid: buildBgStatsUuid(50), name: 'Corner café' }],
    games: [buildBgStatsGame(1)],
    plays: [buildBgStatsPlay(0)],
    userInfo: { meRefId: 1 },
    tags: [],
    ...overrides,
  };
}
