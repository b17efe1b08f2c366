import { createLifeSession } from '../../src/lib/table/lifeSession.js';
import { appendPlayer } from '../../src/lib/table/tableSetup.js';
import { buildUuid } from './builders.js';

export function buildTable({ names = ['Ada', 'Ben', 'Cleo'], startingLife = 20 } = {}) {
  const players = names.reduce((seated, name) => appendPlayer(seated, name), []);
  return { players, startingLife, gameId: null };
}

export const buildLifeSession = (options) =>
  createLifeSession(buildTable(options), { playId: buildUuid(100), now: 0 });

export const listLives = (session) => session.players.map((player) => player.life);
