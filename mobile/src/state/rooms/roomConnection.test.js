import { PassThrough } from 'node:stream';
import { buildErrorReply, dropConnection } from '../../../tests/support/fakeServer.js';
import { buildRoom, getPlayerPath, GUEST, ROOM_PATH } from '../../../tests/support/roomBuilders.js';
import { listLives } from '../../../tests/support/tableBuilders.js';
import { createTestRuntime } from '../../../tests/support/testRuntime.js';
import { connectRoom } from './roomConnection.js';
import { getRoomCounter } from './roomCounter.js';
import { enterRoom } from './roomStore.js';

const OWN_SEAT = 1;
const POLL_ROUTE = `GET ${ROOM_PATH}`;
const STREAM_ROUTE = `GET ${ROOM_PATH}/events`;
const WRITE_ROUTE = `PATCH ${getPlayerPath(OWN_SEAT)}`;

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => jest.useRealTimers());

/** Connects GUEST to a server whose events and replies to writes are sent by the test. */
async function connectGuest() {
  const stream = new PassThrough({ objectMode: true });
  const writeResolvers = [];
  const app = await createTestRuntime({
    user: GUEST,
    routes: {
      [STREAM_ROUTE]: stream,
      [POLL_ROUTE]: buildRoom(),
      [WRITE_ROUTE]: () => new Promise((resolve) => writeResolvers.push(resolve)),
    },
  });
  const counter = getRoomCounter(app.runtime);
  enterRoom(app.runtime, { room: buildRoom(), userId: GUEST.id });
  const disconnect = connectRoom(app.runtime);

  async function sendEvent(room) {
    stream.write(['room', buildRoom(room)]);
    await advanceTime(0);
  }
  await sendEvent();

  return {
    ...app,
    counter,
    stream,
    disconnect,
    sendEvent,
    getLives: () => listLives(counter.store.getState().session),
    listWrites: () => app.server.listRequests(WRITE_ROUTE).map((request) => request.body),
    async tapMinus() {
      counter.changeLife(OWN_SEAT, -1);
      await advanceTime(0);
    },
    async replyToWrite(room) {
      writeResolvers.shift()(buildRoom(room));
      await advanceTime(0);
    },
  };
}

test('never shows an earlier life while rapid taps are confirmed', async () => {
  const guest = await connectGuest();
  await guest.tapMinus();
  await guest.tapMinus();
  await guest.tapMinus();
  const shownLives = new Set();
  guest.counter.store.subscribe(() => shownLives.add(guest.getLives()[OWN_SEAT]));

  await guest.replyToWrite({ version: 2, lives: [20, 19, 20] });
  await guest.replyToWrite({ version: 3, lives: [20, 17, 20] });
  await guest.sendEvent({ version: 2, lives: [20, 19, 20] });

  expect([...shownLives]).toEqual([17]);
});

test('sends the taps made during a request as one write with a higher sequence', async () => {
  const guest = await connectGuest();
  await guest.tapMinus();
  await guest.tapMinus();
  await guest.tapMinus();

  await guest.replyToWrite({ version: 2, lives: [20, 19, 20] });

  const [{ sequence }] = guest.listWrites();
  expect(guest.listWrites()).toMatchObject([{ life: 19 }, { life: 17, sequence: sequence + 1 }]);
});

test('shows the change of another seat while its own write is pending', async () => {
  const guest = await connectGuest();
  await guest.tapMinus();

  await guest.sendEvent({ version: 2, lives: [12, 20, 20] });

  expect(guest.getLives()).toEqual([12, 19, 20]);
});

test('drops a pending change when the host restarts the game', async () => {
  const guest = await connectGuest();
  await guest.tapMinus();

  await guest.sendEvent({ version: 2, restartCount: 1 });

  expect(guest.getLives()).toEqual([20, 20, 20]);
});

test('restores the life of the server when it refuses a write', async () => {
  const guest = await connectGuest();
  guest.server.routes[WRITE_ROUTE] = buildErrorReply(403, 'forbidden');

  await guest.tapMinus();

  expect(guest.getLives()).toEqual([20, 20, 20]);
});

test('keeps a change that failed and sends it after a relaunch', async () => {
  const guest = await connectGuest();
  guest.server.routes[WRITE_ROUTE] = dropConnection;
  await guest.tapMinus();
  guest.disconnect();

  const { runtime } = await createTestRuntime({ user: GUEST, services: guest.services });
  connectRoom(runtime);
  await advanceTime(1000);

  expect(guest.listWrites()).toMatchObject([{ life: 19 }, { life: 19 }]);
});

test('does not poll while the stream is up', async () => {
  const guest = await connectGuest();

  await advanceTime(10_000);

  expect(guest.server.listRequests(POLL_ROUTE)).toEqual([]);
});

test('polls every second while the stream is down', async () => {
  const guest = await connectGuest();

  guest.stream.end();
  await advanceTime(5000);

  expect(guest.server.listRequests(POLL_ROUTE)).toHaveLength(5);
});

test('opens the stream again after it ends', async () => {
  const guest = await connectGuest();
  guest.server.routes[STREAM_ROUTE] = [['room', buildRoom({ version: 2, lives: [5, 20, 20] })]];

  guest.stream.end();
  await advanceTime(3000);

  expect(guest.getLives()).toEqual([5, 20, 20]);
});
