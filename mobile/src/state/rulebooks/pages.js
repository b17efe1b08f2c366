import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { throwNetworkError } from '../../api/ApiError.js';
import { useRuntime } from '../runtime.js';
import { getRulebookPreferencesStore, useSavedRulebooks } from './preferences.js';

const ROOT_DIRECTORY = 'rulebooks';

const getSavedDirectory = (rulebookId) => `${ROOT_DIRECTORY}/${rulebookId}`;

const getSavedPath = ({ rulebookId, page }) => `${getSavedDirectory(rulebookId)}/${page}.jpg`;

async function downloadPage({ api, services: { files } }, { rulebookId, page }, path) {
  if (files.hasFile(path)) return;
  const url = api.resolveUrl(`/rulebooks/${rulebookId}/pages/${page}`);
  const headers = await api.getAuthHeaders();
  await files.downloadFile(url, path, { headers }).catch(throwNetworkError);
}

/** A page comes from the saved rulebook or the cache, so one that was seen opens offline. */
function buildPageQuery(runtime, { rulebookId, page }) {
  const { files } = runtime.services;
  return {
    queryKey: ['rulebookPage', rulebookId, page],
    networkMode: 'offlineFirst',
    async queryFn() {
      const savedPath = getSavedPath({ rulebookId, page });
      const path = files.hasFile(savedPath) ? savedPath : `cache/${savedPath}`;
      await downloadPage(runtime, { rulebookId, page }, path);
      return files.getUri(path);
    },
  };
}

/** @param {{ rulebookId: string, page: number }} pageReference */
export const prefetchPage = (runtime, pageReference) =>
  runtime.queryClient.prefetchQuery(buildPageQuery(runtime, pageReference));

/** Queries the URI of a page's image. */
export const usePageImage = (pageReference) =>
  useQuery(buildPageQuery(useRuntime(), pageReference));

async function saveRulebookCopy(runtime, rulebook, onProgress) {
  for (let page = 1; page <= rulebook.pageCount; page += 1) {
    onProgress((page - 1) / rulebook.pageCount);
    const pageReference = { rulebookId: rulebook.id, page };
    await downloadPage(runtime, pageReference, getSavedPath(pageReference));
  }
  getRulebookPreferencesStore(runtime).setState(({ savedRulebooks }) => ({
    savedRulebooks: [...savedRulebooks.filter(({ id }) => id !== rulebook.id), rulebook],
  }));
}

export async function deleteRulebookCopy(runtime, rulebookId) {
  const { files } = runtime.services;
  getRulebookPreferencesStore(runtime).setState(({ savedRulebooks }) => ({
    savedRulebooks: savedRulebooks.filter(({ id }) => id !== rulebookId),
  }));
  for (const { path } of await files.listFiles(getSavedDirectory(rulebookId))) {
    await files.deleteFile(path);
  }
  runtime.queryClient.removeQueries({ queryKey: ['rulebookPage', rulebookId] });
}

/** Deletes the copies of the player's own rulebooks, and the cache, which may hold their pages. */
export async function deletePrivatePages(runtime) {
  const { savedRulebooks } = getRulebookPreferencesStore(runtime).getState();
  for (const { id } of savedRulebooks.filter(({ origin }) => origin === 'player')) {
    await deleteRulebookCopy(runtime, id);
  }
  await runtime.services.files.deleteDirectory(`cache/${ROOT_DIRECTORY}`);
  runtime.queryClient.removeQueries({ queryKey: ['rulebookPage'] });
}

/** Controls the copy of `rulebook` on the phone. `progress` is null unless it is downloading. */
export function useRulebookCopy(rulebook) {
  const runtime = useRuntime();
  const [progress, setProgress] = useState(null);
  const savedRulebooks = useSavedRulebooks(rulebook.gameId);
  const deleteCopy = () => deleteRulebookCopy(runtime, rulebook.id);
  const { mutate: setIsSaved } = useMutation({
    mutationFn: (isSaved) =>
      isSaved ? saveRulebookCopy(runtime, rulebook, setProgress) : deleteCopy(),
    onError: deleteCopy,
    onSettled: () => setProgress(null),
  });
  return { isSaved: savedRulebooks.some(({ id }) => id === rulebook.id), setIsSaved, progress };
}
