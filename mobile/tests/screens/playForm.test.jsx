import { act, screen, waitFor } from '@testing-library/react-native';
import { listLatestPlays } from '../../src/db/plays/list.js';
import { getPhotoPath } from '../../src/lib/plays/playRecord.js';
import { buildUuid, TEST_TIME } from '../support/builders.js';
import {
  BACKGAMMON,
  buildPlay,
  buildPlayPlayer,
  CHESS,
  getPlayerId,
  storePlays,
} from '../support/playBuilders.js';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp.jsx';

const REMATCH_URL = `/play/new?rematchId=${buildUuid(0)}`;

async function openForm(url, { storedPlay = {}, prepare } = {}) {
  const app = await renderApp({
    url,
    async prepare({ database, services }) {
      await database.write((connection) => storePlays(connection, [storedPlay]));
      prepare?.(services);
    },
  });
  await screen.findByRole('button', { name: 'Save play' });
  return app;
}

async function saveForm({ database }) {
  await pressButton('Save play');
  await screen.findByRole('button', { name: 'Play again' });
  const [play] = await database.read((connection) => listLatestPlays(connection, {}, 1));
  return play;
}

async function addLibraryPhotos({ services }, photoCount) {
  services.files.contentsByUri.set('file:///picked.jpg', 'JPEG');
  services.photos.pickFromLibrary.mockResolvedValue(Array(photoCount).fill('file:///picked.jpg'));
  await pressButton('Add photos');
  await screen.findByText(`${photoCount} of 4`);
  await screen.findByRole('button', { name: 'Save play', disabled: false });
}

test('logs a play with a recent player, a new player and a recent place', async () => {
  const app = await openForm(`/play/new?gameId=${CHESS.id}`, {
    storedPlay: { playedAt: '2027-01-01', place: 'Corner café' },
  });

  await pressButton('Add Ada');
  await pressButton('Add player');
  await enterText('Name', ' Zoë ');
  await pressButton('Done');
  await enterText('Score for Ada', '9');
  await enterText('Score for Zoë', '7+5');
  await pressButton('45 min');
  await pressButton('Corner café');

  expect(await saveForm(app)).toMatchObject({
    gameId: CHESS.id,
    playedAt: '2027-01-09',
    durationMin: 45,
    place: 'Corner café',
    players: [
      { playerId: getPlayerId('Ada'), score: '9', isWinner: false },
      { name: 'Zoë', score: '12', isWinner: true },
    ],
  });
});

test('shows each error beside its field until it is corrected', async () => {
  await openForm('/play/new');

  await pressButton('Save play');
  await screen.findByText('Add at least one player.');
  await pressButton('Add Ada');

  expect(screen.getByText('Choose the game that you played.')).toBeOnTheScreen();
  expect(screen.getByText('Enter 1 to 1,440 minutes.')).toBeOnTheScreen();
  expect(screen.queryByText('Add at least one player.')).not.toBeOnTheScreen();
});

test('suggests the rules and the duration with which the chosen game was last played', async () => {
  await openForm('/play/new', { storedPlay: { isLowestScoreBest: true, durationMin: 75 } });

  await pressButton('Choose a game');
  await pressButton(/Backgammon/);

  expect(await screen.findByText('Lowest score wins')).toBeOnTheScreen();
  expect(screen.getByLabelText('Duration in minutes')).toHaveDisplayValue('75');
});

test('saves a draft of the life counter with an edited winner', async () => {
  const players = [
    { name: 'ada', score: 20, isWinner: true },
    { name: 'Cleo', score: -3, isWinner: false },
  ];
  const draft = encodeURIComponent(JSON.stringify({ durationMin: 12, players }));
  const app = await openForm(`/play/new?gameId=${BACKGAMMON.id}&draft=${draft}`);

  await pressControl('checkbox', 'Cleo won');

  expect((await saveForm(app)).players).toMatchObject([
    { playerId: getPlayerId('Ada'), score: '20', isWinner: true },
    { name: 'Cleo', score: '-3', isWinner: true },
  ]);
});

test('changes only the edited field of an imported play', async () => {
  const storedPlay = {
    playedAt: null,
    durationMin: null,
    quantity: 0,
    remoteId: '8812',
    expansionIds: [CHESS.id],
    players: [buildPlayPlayer('Ada', { score: 'second', color: 'Teal', role: 'Spy', team: 3 })],
  };
  const app = await openForm(`/play/${buildUuid(0)}/edit`, { storedPlay });

  await enterText('Place', 'Home');

  expect(await saveForm(app)).toMatchObject(
    buildPlay(0, { ...storedPlay, place: 'Home', updatedAt: TEST_TIME.toISOString() }),
  );
});

test('stores the calendar day that the date picker returns', async () => {
  const app = await openForm(`/play/${buildUuid(0)}/edit`);

  await pressButton('Other day');
  const [{ onChange }] = app.services.datePicker.openDialog.mock.lastCall;
  await act(async () => onChange(new Date(2026, 11, 31, 23, 30)));

  expect((await saveForm(app)).playedAt).toBe('2026-12-31');
});

test('disables both photo sources at four photos', async () => {
  const app = await openForm(REMATCH_URL);

  await addLibraryPhotos(app, 4);

  expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('keeps the files of the saved photos only', async () => {
  const app = await openForm(REMATCH_URL);
  await addLibraryPhotos(app, 2);

  await pressButton('Remove photo 1');
  const { photoIds } = await saveForm(app);

  expect(await app.services.files.listFiles('photos')).toMatchObject([
    { path: getPhotoPath(photoIds[0]) },
  ]);
});

test('attaches a photo from the camera', async () => {
  const app = await openForm(REMATCH_URL, {
    prepare({ camera, files }) {
      camera.Preview = jest.fn(() => null);
      camera.capturePhoto.mockResolvedValue('file:///captured.jpg');
      files.contentsByUri.set('file:///captured.jpg', 'JPEG');
    },
  });

  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Switch camera' });
  await act(async () => app.services.camera.Preview.mock.lastCall[0].onCameraReady());
  await pressButton('Take photo');

  expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
});

test('hides a denied camera and keeps the library', async () => {
  await openForm(REMATCH_URL, { prepare: ({ camera }) => camera.isDenied.mockResolvedValue(true) });

  await waitFor(() => expect(screen.queryByText('Take photo')).not.toBeOnTheScreen());
  expect(screen.getByRole('button', { name: 'Add photos' })).toBeEnabled();
});

test('asks before leaving, and deletes the photos of a discarded play', async () => {
  const app = await openForm(REMATCH_URL);
  await addLibraryPhotos(app, 1);

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(async () => expect(await app.services.files.listFiles('photos')).toEqual([]));
  expect(app.getPathname()).toBe('/');
});

test('leaves an untouched form without asking', async () => {
  const app = await openForm(REMATCH_URL);

  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});
