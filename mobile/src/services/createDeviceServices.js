import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { fetch } from 'expo/fetch';
import { accessibility } from './accessibility.js';
import { appearance } from './appearance.js';
import { createAppIcon } from './appIcon.js';
import { appleSignIn } from './appleSignIn.jsx';
import { appState } from './appState.js';
import { audio } from './audio.js';
import { backButton } from './backButton.js';
import { backgroundTask } from './backgroundTask.js';
import { createBilling } from './billing.js';
import { camera } from './camera.js';
import { datePicker } from './datePicker.jsx';
import { documentPicker } from './documentPicker.js';
import { files } from './files.js';
import { fold } from './fold.js';
import { haptics } from './haptics.js';
import { keepAwake } from './keepAwake.js';
import { links } from './links.js';
import { localization } from './localization.js';
import { network } from './network.js';
import { photos } from './photos.js';
import { secureStore } from './secureStore.js';
import { sharing } from './sharing.js';
import { speech } from './speech.js';
import { speechRecognition } from './speechRecognition.js';
import { toast } from './toast.js';

/**
 * Creates the adapters through which the app reaches the device.
 * @param {{ apiUrl: string }} options `apiUrl` is the server's address.
 */
export function createDeviceServices({ apiUrl }) {
  if (!apiUrl) throw new Error('apiUrl is empty: set EXPO_PUBLIC_API_URL when building the app');

  return {
    accessibility,
    apiUrl: apiUrl.replace(/\/$/, ''),
    appearance,
    appIcon: createAppIcon(),
    appleSignIn,
    appState,
    audio,
    backButton,
    backgroundTask,
    camera,
    clock: { now: () => new Date() },
    createBilling,
    createUuid: randomUUID,
    datePicker,
    documentPicker,
    files,
    fold,
    haptics,
    // axios cannot stream a response on the phone, so event streams use expo/fetch.
    http: { axiosAdapter: 'xhr', fetch },
    keepAwake,
    links,
    localization,
    network,
    // Android would close a shared connection when it collects the handle of a failed launch.
    openSqlite: () => openDatabaseAsync('quibble.db', { useNewConnection: true }),
    photos,
    random: Math.random,
    secureStore,
    sharing,
    speech,
    speechRecognition,
    toast,
  };
}
