import { browserDatePicker } from './browserDatePicker.jsx';
import { createBrowserFiles } from './browserFiles.js';
import { createBrowserFold } from './browserFold.js';
import { browserSecureStore } from './browserSecureStore.js';
import { browserSharing } from './browserSharing.js';
import { createScriptedVoice } from './scriptedVoice.js';

/** The Escape key stands for Android's back button. */
function interceptEscapeKey(listener) {
  const handleKeyDown = (event) => event.key === 'Escape' && listener();
  document.addEventListener('keydown', handleKeyDown, true);
  return () => document.removeEventListener('keydown', handleKeyDown, true);
}

/** expo-audio's web player drops the promise of play(), which rejects if a pause precedes the sound. */
function ignoreInterruptedPlay(event) {
  if (event.reason?.name !== 'AbortError' || !event.reason.message.includes('play()')) return;
  event.preventDefault();
  event.stopImmediatePropagation();
}

/** Creates stand-ins for the device services that a browser lacks. */
export async function createBrowserServices() {
  window.addEventListener('unhandledrejection', ignoreInterruptedPlay, true);
  return {
    accessibility: { announceText: () => {}, focusView: () => {} },
    appearance: { setTheme: () => {} },
    appIcon: { applyIcon: async () => true },
    backButton: { intercept: interceptEscapeKey },
    backgroundTask: { setEnabled: async () => {} },
    datePicker: browserDatePicker,
    files: await createBrowserFiles(),
    fold: createBrowserFold(),
    secureStore: browserSecureStore,
    sharing: browserSharing,
    ...(navigator.webdriver && createScriptedVoice()),
  };
}
