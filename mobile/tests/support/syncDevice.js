import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { createApi } from '../../src/api/createApi.js';
import { openDatabase } from '../../src/db/database.js';
import { adoptRecords } from '../../src/db/sync/account.js';
import { openTestConnection } from './testDatabase.js';

/** Returns the session of a new account on the dev server at `apiUrl`. */
export async function createAccountSession(apiUrl) {
  const http = axios.create({ baseURL: apiUrl });
  const email = `${randomUUID()}@example.com`;
  await http.post('/auth/code', { email });
  const { code } = (await http.get('/dev/mail', { params: { to: email } })).data;
  return (await http.post('/auth/verify', { email, code })).data;
}

/** Creates the part of a runtime that the sync engine uses, for a real server at `apiUrl`. */
export async function createSyncDevice({
  apiUrl,
  session,
  connection = openTestConnection(),
  ...overrides
}) {
  const services = {
    apiUrl,
    clock: { now: () => new Date() },
    createUuid: randomUUID,
    http: { axiosAdapter: 'http' },
    ...overrides,
  };
  const database = await openDatabase(connection);
  await adoptRecords(connection, session.user);
  const credentials = { getToken: async () => session.token, discardToken: async () => false };
  return { api: createApi(services, credentials), database, services };
}
