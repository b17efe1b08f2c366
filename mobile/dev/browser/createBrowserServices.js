import { browserDatePicker } from './browserDatePicker.jsx';
import { createBrowserFiles } from './browserFiles.js';
import { browserSecureStore } from './browserSecureStore.js';
import { browserSharing } from './browserSharing.js';
import { createScriptedVoice } from './scriptedVoice.js';

/** The Escape key stands for Android's back button. */
function interceptEscapeKey(listener) {
  const handleKeyDown = (event) => event.key === 'Escape' && listener();
  document.addEventListener('keydown', handleKeyDown, true);
  return () => document.removeEventListener('keydown', handleKeyDown, true);
}

/** Creates stand-ins for the device services that a browser lacks. */
export async function createBrowserServices() {
  return {
    accessibility: { announceText: () => {}, focusView: () => {} },
    appearance: { setTheme: () => {} },
    appIcon: { applyIcon: async () => true },
    backButton: { intercept: interceptEscapeKey },
    backgroundTask: { setEnabled: async () => {} },
    datePicker: browserDatePicker,
    files: await createBrowserFiles(),
    secureStore: browserSecureStore,
    sharing: browserSharing,
    ...(navigator.webdriver && createScriptedVoice()),
  };
}
