import { randomUUID } from 'node:crypto';
import { createBilling } from '../../src/services/billing.js';
import { TEST_TIME } from './builders.js';
import { createFakeAudio, createFakeVoice } from './fakeAudio.js';
import { createMemoryFiles } from './memoryFiles.js';
import { openTestConnection } from './testDatabase.js';

/** A service whose listeners a test triggers with `emit(value)`. */
export function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createMemorySecureStore() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    deleteItem: async (key) => items.delete(key),
  };
}

/** Creates one simulated phone. A second runtime on the same services is a relaunch. */
export function createTestServices(server) {
  const connection = openTestConnection();
  const backPresses = createEmitter();
  return {
    accessibility: { announceText: jest.fn(), focusView: jest.fn() },
    apiUrl: 'https://api.quibble.test',
    appearance: { setTheme: jest.fn() },
    appIcon: { applyIcon: jest.fn(async () => true) },
    appleSignIn: { isAvailable: async () => false },
    appState: createEmitter(),
    audio: createFakeAudio(),
    backButton: { intercept: backPresses.subscribe, emit: backPresses.emit },
    backgroundTask: { setEnabled: jest.fn(async () => {}) },
    camera: {
      Preview: () => null,
      isDenied: jest.fn(async () => false),
      requestPermission: jest.fn(async () => true),
      capturePhoto: jest.fn(),
    },
    clock: { now: () => TEST_TIME },
    createBilling,
    createUuid: randomUUID,
    datePicker: { openDialog: jest.fn() },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    files: createMemoryFiles(server),
    fold: createEmitter(),
    haptics: { playEffect: jest.fn() },
    http: server.http,
    keepAwake: { WakeLock: () => null },
    links: {
      openWebPage: jest.fn(async () => {}),
      openWebSession: jest.fn(),
      openSystemSettings: jest.fn(),
    },
    localization: { getLanguageTags: () => ['en-GB'] },
    network: createEmitter(),
    openSqlite: async () => connection,
    photos: {
      isLibraryDenied: jest.fn(async () => false),
      pickFromLibrary: jest.fn(async () => []),
      compressPhoto: jest.fn(async (uri) => uri),
    },
    random: () => 0.5,
    secureStore: createMemorySecureStore(),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    toast: { show: jest.fn() },
    ...createFakeVoice(),
  };
}
