import { useMutation } from '@tanstack/react-query';
import { ApiError } from '../../api/ApiError.js';
import { buildRulebookTitle, MAX_RULEBOOK_BYTES } from '../../lib/rulebooks.js';
import { useRuntime } from '../runtime.js';
import { defineStore, useStoreState } from '../stores.js';
import { deleteRulebookCopy } from './pages.js';
import { refreshRulebooks } from './rulebookList.js';

/** The running or failed upload of each game: `{ title, progress }` or `{ title, error }`. */
const getUploadStore = defineStore({});

export const useRulebookUpload = (gameId) =>
  useStoreState(getUploadStore, (uploads) => uploads[gameId]);

/** Lets the player pick a PDF and uploads it. useRulebookUpload reports the outcome. */
export async function addRulebookFile(runtime, gameId) {
  const file = await runtime.services.documentPicker.pickDocument(['application/pdf']);
  if (!file) return;

  const title = buildRulebookTitle(file.name);
  const setUpload = (upload) => getUploadStore(runtime).setState({ [gameId]: upload });
  try {
    if (file.size > MAX_RULEBOOK_BYTES) {
      const message = `File size ${file.size} exceeds ${MAX_RULEBOOK_BYTES} bytes`;
      throw new ApiError({ code: 'fileTooLarge', message });
    }
    setUpload({ title, progress: 0 });
    await runtime.api.uploadFile(file.uri, `/games/${gameId}/rulebooks`, {
      method: 'POST',
      multipart: { fieldName: 'file', parameters: { title } },
      onProgress: (progress) => setUpload({ title, progress }),
    });
    await refreshRulebooks(runtime, gameId);
    setUpload(undefined);
  } catch (error) {
    setUpload({ title, error });
  }
}

function useRulebookMutation(gameId, sendRequest, options) {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (variables) => sendRequest(runtime, variables),
    onSuccess() {
      getUploadStore(runtime).setState({ [gameId]: undefined });
      refreshRulebooks(runtime, gameId);
    },
    ...options,
  });
}

export const useAddRulebookLink = (gameId) =>
  useRulebookMutation(
    gameId,
    ({ api }, { url }) => api.addRulebookLink({ path: { gameId }, body: { url } }),
    { meta: { isErrorHandled: true } },
  );

export const useRenameRulebook = ({ id: rulebookId, gameId }) =>
  useRulebookMutation(
    gameId,
    ({ api }, { title }) => api.updateRulebook({ path: { rulebookId }, body: { title } }),
    { meta: { isErrorHandled: true } },
  );

export const useReportRulebook = ({ id: rulebookId, gameId }) =>
  useRulebookMutation(gameId, ({ api }, reason) =>
    api.reportRulebook({ path: { rulebookId }, body: { reason } }),
  );

/** Fetches the rulebooks that the player has added to a game. */
export async function listOwnRulebooks({ api }, gameId) {
  const { items } = await api.listRulebooks({ path: { gameId } });
  return items.filter(({ origin }) => origin === 'player');
}

/** Deletes a rulebook from the server and from the phone. */
export async function removeRulebook(runtime, rulebookId) {
  await runtime.api.deleteRulebook({ path: { rulebookId } });
  await deleteRulebookCopy(runtime, rulebookId);
}

export const useRemoveRulebook = ({ id: rulebookId, gameId }) =>
  useRulebookMutation(gameId, (runtime) => removeRulebook(runtime, rulebookId));
