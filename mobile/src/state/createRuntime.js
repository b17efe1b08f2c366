import { createApi } from '../api/createApi.js';
import { openDatabase } from '../db/database.js';
import { readPreferences } from '../db/preferences.js';
import { createI18n } from '../i18n/createI18n.js';
import { describeError } from '../i18n/describeError.js';
import { DEFAULT_LANGUAGE } from '../lib/language.js';
import { createQueryClient } from './queries.js';
import { createCredentials, restoreSession } from './session.js';
import { applySettings } from './settings.js';

/** @typedef {Awaited<ReturnType<typeof createRuntime>>} Runtime */

/** Opens local storage and builds the objects that the whole app shares. Sends no request. */
export async function createRuntime(services) {
  const database = await openDatabase(await services.openSqlite());
  const i18n = createI18n(DEFAULT_LANGUAGE);

  const runtime = {
    services,
    database,
    i18n,
    initialPreferences: await database.read(readPreferences),
    showError: (error) =>
      services.toast.show({ tone: 'danger', message: describeError(i18n.t, error) }),
  };
  runtime.api = createApi(services, createCredentials(runtime));
  runtime.queryClient = createQueryClient(runtime);

  applySettings(runtime);
  await restoreSession(runtime);
  return runtime;
}
