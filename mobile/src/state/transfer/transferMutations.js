import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useRuntime } from '../runtime.js';
import { commitImport, previewImport } from './importFile.js';

// Android's file providers give JSON and ZIP files many types, so the content decides.
const ANY_MIME_TYPE = ['*/*'];
const HANDLED_ERROR = { meta: { isErrorHandled: true } };

/** A mutation of `runTask(runtime, variables, onProgress)` with its `progress`, from 0 to 1. */
function useProgressMutation(runTask, options) {
  const runtime = useRuntime();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    onMutate: () => setProgress(0),
    mutationFn: (variables) => runTask(runtime, variables, setProgress),
    // A preview holds a whole file's records, so it is not cached.
    gcTime: 0,
    ...options,
  });
  return { ...mutation, progress };
}

/** Lets the user pick a file. Its `data` is the preview with a `fileName`, or null if cancelled. */
export const useImportPreview = () =>
  useProgressMutation(async (runtime, _variables, onProgress) => {
    const file = await runtime.services.documentPicker.pickDocument(ANY_MIME_TYPE);
    return file && { ...(await previewImport(runtime, file.uri, onProgress)), fileName: file.name };
  }, HANDLED_ERROR);

export const useCommitImport = () => useProgressMutation(commitImport, HANDLED_ERROR);

/** Takes exportBackup or exportPlaysCsv, and hands its file to the share sheet. */
export const useExport = () =>
  useProgressMutation(async (runtime, exportFile, onProgress) => {
    const { files, sharing } = runtime.services;
    const { path, ...options } = await exportFile(runtime, onProgress);
    await sharing.shareFile(files.getUri(path), options);
  });
