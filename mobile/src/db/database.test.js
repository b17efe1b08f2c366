import { openTestConnection } from '../../tests/support/testDatabase.js';
import { openDatabase } from './database.js';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';

const insertNote = (connection, text) =>
  connection.runAsync('INSERT INTO notes VALUES (?)', [text]);
const listNotes = (connection) => connection.getAllAsync('SELECT * FROM notes');

async function insertAndFail(connection) {
  await insertNote(connection, 'rolled back');
  throw new Error('Task failed');
}

test('a failing write does not roll back an overlapping one', async () => {
  const database = await openDatabase(openTestConnection(), [CREATE_NOTES]);

  await Promise.allSettled([
    database.write(insertAndFail),
    database.write((connection) => insertNote(connection, 'committed')),
  ]);

  expect(await database.read(listNotes)).toEqual([{ text: 'committed' }]);
});

test('subscribers hear of committed writes only', async () => {
  const database = await openDatabase(openTestConnection(), [CREATE_NOTES]);
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write(insertAndFail).catch(() => {});
  await database.write((connection) => insertNote(connection, 'committed'));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a full disk fails the write and keeps the stored rows', async () => {
  const connection = openTestConnection();
  const database = await openDatabase(connection, [CREATE_NOTES]);
  await insertNote(connection, 'stored');
  await connection.execAsync('PRAGMA max_page_count = 1');

  const write = database.write(() => insertNote(connection, 'x'.repeat(100_000)));

  await expect(write).rejects.toThrow('disk is full');
  expect(await database.read(listNotes)).toEqual([{ text: 'stored' }]);
});

test('opening applies only the migrations that are new', async () => {
  const connection = openTestConnection();
  await openDatabase(connection, [CREATE_NOTES]);
  await insertNote(connection, 'stored');

  await openDatabase(connection, [CREATE_NOTES, 'ALTER TABLE notes ADD rank DEFAULT 1']);

  expect(await listNotes(connection)).toEqual([{ text: 'stored', rank: 1 }]);
});

test('a failed migration leaves the data intact', async () => {
  const connection = openTestConnection();
  await openDatabase(connection, [CREATE_NOTES]);
  await insertNote(connection, 'stored');

  const opening = openDatabase(connection, [CREATE_NOTES, 'DELETE FROM notes; INVALID']);

  await expect(opening).rejects.toThrow('syntax error');
  expect(await listNotes(connection)).toEqual([{ text: 'stored' }]);
});

test('a database from a newer release is refused', async () => {
  const connection = openTestConnection();
  await openDatabase(connection, [CREATE_NOTES]);

  await expect(openDatabase(connection, [])).rejects.toThrow('Schema version 1');
});

describe('a background job', () => {
  let database, listener;
  beforeEach(async () => {
    jest.useFakeTimers();
    database = await openDatabase(openTestConnection(), [CREATE_NOTES]);
    listener = jest.fn();
    database.subscribe(listener);
  });

  const writeNote = ({ write }) => write((connection) => insertNote(connection, 'committed'));

  test('notifies every two seconds, however often it writes', async () => {
    const notificationCount = await database.runJob(async (accessors) => {
      for (let elapsedMs = 0; elapsedMs < 5000; elapsedMs += 100) {
        await writeNote(accessors);
        jest.advanceTimersByTime(100);
      }
      return listener.mock.calls.length;
    });

    expect(notificationCount).toBe(2);
  });

  test('reports its committed writes at once when it fails', async () => {
    const job = database.runJob(async (accessors) => {
      await writeNote(accessors);
      await accessors.write(insertAndFail);
    });

    await expect(job).rejects.toThrow('Task failed');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not delay the notification of a write from outside it', async () => {
    const notificationCount = await database.runJob(async () => {
      await writeNote(database);
      return listener.mock.calls.length;
    });

    expect(notificationCount).toBe(1);
  });
});
