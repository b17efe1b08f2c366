import { act, screen } from '@testing-library/react-native';
import { enterRoom, getRoomStore } from '../../src/state/rooms/roomStore.js';
import { getLocalCounter } from '../../src/state/table/counter.js';
import {
  advanceTime,
  chooseMenuAction,
  getPanel,
  layOutBoard,
  tapZone,
} from '../support/counter.js';
import { buildErrorReply, dropConnection } from '../support/fakeServer.js';
import { storePlays } from '../support/playBuilders.js';
import { enterText, pressButton, renderApp } from '../support/renderApp.jsx';
import {
  buildRoom,
  getPlayerPath,
  GUEST,
  HOST,
  ROOM_CODE,
  ROOM_PATH,
} from '../support/roomBuilders.js';
import { buildTable } from '../support/tableBuilders.js';

const POLL_ROUTE = `GET ${ROOM_PATH}`;
const SEATS_ROUTE = `GET ${ROOM_PATH}/seats`;

async function renderRoom(user, routes) {
  const app = await renderApp({
    url: '/room',
    user,
    routes: { [POLL_ROUTE]: buildRoom(), ...routes },
    prepare: ({ runtime }) => enterRoom(runtime, { room: buildRoom(), userId: user.id }),
  });
  await layOutBoard();
  return app;
}

describe('entering', () => {
  test('moves a running game into a room with its current life', async () => {
    const room = buildRoom({ lives: [20, 20, 19], holders: [null, HOST] });
    const { server, runtime } = await renderApp({
      url: '/counter',
      user: HOST,
      routes: { 'POST /rooms': room, [POLL_ROUTE]: room },
      prepare: (app) => getLocalCounter(app.runtime).startGame(buildTable()),
    });
    await layOutBoard();
    await tapZone('minus-2');

    await chooseMenuAction('Open room');
    await pressButton('Play as Ben');

    expect(await screen.findByTestId('room-code')).toHaveTextContent(ROOM_CODE);
    expect(server.listRequests('POST /rooms')[0].body).toMatchObject({
      hostSeat: 1,
      players: [{ life: 20 }, { life: 20 }, { life: 19 }],
    });
    expect(getLocalCounter(runtime).store.getState().session).toBeNull();
  });

  test('joins at the chosen seat with a lower-case code', async () => {
    const freeSeats = buildRoom()
      .players.slice(1)
      .map((player) => ({ ...player, isOwn: false }));
    const { server } = await renderApp({
      url: '/room/join',
      user: GUEST,
      routes: { [SEATS_ROUTE]: { items: freeSeats }, 'POST /rooms/join': buildRoom() },
    });

    await enterText('Room code', ROOM_CODE.toLowerCase());
    await pressButton('Find room');
    await pressButton('Play as Cleo');
    await layOutBoard();

    expect(server.listRequests('POST /rooms/join')[0].body).toEqual({
      roomCode: ROOM_CODE,
      seat: 2,
    });
  });

  test.each([
    [404, 'roomNotFound', /No room has this code/],
    [404, 'roomExpired', /has expired/],
    [409, 'roomFull', /is full/],
    [409, 'roomEnded', /has ended/],
  ])('explains %d %s beside the code', async (status, code, expectedText) => {
    await renderApp({
      url: '/room/join',
      user: GUEST,
      routes: { [SEATS_ROUTE]: buildErrorReply(status, code) },
    });

    await enterText('Room code', ROOM_CODE);
    await pressButton('Find room');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });

  test('says that rooms need a connection', async () => {
    await renderApp({ url: '/room/join', prepare: ({ services }) => services.network.emit(false) });

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});

describe('guest', () => {
  test('can adjust their own panel only', async () => {
    await renderRoom(GUEST);

    expect(screen.getAllByRole('adjustable', { disabled: false })).toEqual([getPanel('Ben')]);
  });

  test('cannot undo the change of another seat', async () => {
    await renderRoom(GUEST, { [POLL_ROUTE]: buildRoom({ version: 2, lives: [9, 20, 20] }) });
    await screen.findByText('9');

    await pressButton('Game menu');

    expect(screen.getByRole('button', { name: 'Leave room' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Undo/ })).toBeNull();
  });

  test('keeps the last totals while the server fails', async () => {
    await renderRoom(GUEST, { [POLL_ROUTE]: buildErrorReply(500, 'internal') });

    await screen.findByText('You’re offline');

    expect(getPanel('Ada')).toHaveAccessibilityValue({ now: 20 });
  });

  test.each([
    ['The game has ended', buildRoom({ version: 2, status: 'ended' })],
    [/expired after 12 hours/, buildErrorReply(404, 'roomExpired')],
    ['This room no longer exists', buildErrorReply(404, 'roomNotFound')],
    ['The host freed your seat', buildErrorReply(403, 'notRoomMember')],
  ])('can log the play after %p', async (expectedText, reply) => {
    await renderRoom(GUEST, { [POLL_ROUTE]: reply });
    await screen.findByText(expectedText);

    await pressButton('Log play');

    expect(await screen.findByLabelText('Score for Ben')).toHaveDisplayValue('20');
  });

  test('returns to the table after leaving', async () => {
    const app = await renderRoom(GUEST, { [`POST ${getPlayerPath(1)}/release`]: buildRoom() });

    await chooseMenuAction('Leave room');
    await pressButton('Leave room');
    await advanceTime(500);

    expect(app.getPathname()).toBe('/table');
  });
});

describe('host', () => {
  test('shares a link to the room', async () => {
    const { services } = await renderRoom(HOST);

    await pressButton(/Room CDF346/);
    await pressButton('Share link');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`https://api.quibble.test/join/${ROOM_CODE}`),
    );
  });

  test('takes over the seat that they free', async () => {
    await renderRoom(HOST, {
      [`POST ${getPlayerPath(1)}/release`]: buildRoom({ version: 2, holders: [HOST] }),
    });

    await pressButton(/Room CDF346/);
    await pressButton('Free the seat of Ben');
    await pressButton('Close');

    expect(getPanel('Ben')).toBeEnabled();
  });

  test('logs the play while offline, with the unsent totals', async () => {
    const { services } = await renderRoom(HOST, { [`PATCH ${getPlayerPath(0)}`]: dropConnection });
    await act(async () => services.network.emit(false));
    await tapZone('minus-0');

    await chooseMenuAction('Log play');

    expect(await screen.findByDisplayValue('19')).toBeOnTheScreen();
  });

  test('does not open Log Play on ending a game that is already logged', async () => {
    const { database, runtime } = await renderRoom(HOST, {
      [`POST ${ROOM_PATH}/end`]: buildRoom({ status: 'ended', version: 2 }),
    });
    const { playId } = getRoomStore(runtime).getState().session;
    await act(() => database.write((connection) => storePlays(connection, [{ id: playId }])));
    await advanceTime(1);

    await chooseMenuAction('End game');
    await pressButton('End game');

    expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  test('does not end the game before the server has every change', async () => {
    const { server } = await renderRoom(HOST, {
      [`PATCH ${getPlayerPath(0)}`]: buildErrorReply(503, 'unavailable'),
    });
    await tapZone('minus-0');

    await chooseMenuAction('End game');
    await pressButton('End game');

    await screen.findByText(/Try again when you’re connected/);
    expect(server.listRequests(`POST ${ROOM_PATH}/end`)).toEqual([]);
  });
});
