import { listLatestPlays } from '../../src/db/plays/list.js';
import { commitImport, previewImport } from '../../src/state/transfer/importFile.js';

const PICKED_URI = 'file:///picked';

export const ignoreProgress = () => {};

/** Imports a file with `content` into a test runtime, and returns its preview. */
export async function importContent({ runtime, services }, content) {
  services.files.contentsByUri.set(PICKED_URI, content);
  const preview = await previewImport(runtime, PICKED_URI, ignoreProgress);
  await commitImport(runtime, preview, ignoreProgress);
  return preview;
}

export const listStoredPlays = ({ database }) =>
  database.read((connection) => listLatestPlays(connection, {}, -1));
