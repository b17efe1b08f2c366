import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getPhotoPath } from '../../lib/plays/playRecord.js';
import { useRuntime, useServices } from '../runtime.js';
import { leasePhotos } from './photoFiles.js';

/** Returns which photo sources are not denied. It checks again when the app regains focus. */
export function usePhotoSources() {
  const { camera, photos } = useServices();
  const { data = { hasCamera: true, hasLibrary: true }, refetch } = useQuery({
    queryKey: ['photoSources'],
    queryFn: async () => ({
      hasCamera: !(await camera.isDenied()),
      hasLibrary: !(await photos.isLibraryDenied()),
    }),
    networkMode: 'always',
    staleTime: 0,
  });

  async function requestCamera() {
    const isGranted = await camera.requestPermission();
    await refetch();
    return isGranted;
  }

  return { ...data, requestCamera };
}

/**
 * Returns a mutation that takes an async function that lists photo URIs. It compresses and stores
 * one photo at a time, to bound memory, and calls `onStored(photoId)` for each. The files are
 * leased until the component unmounts.
 */
export function useStorePhotos(onStored) {
  const runtime = useRuntime();
  const { createUuid, files, photos } = runtime.services;
  const [leasedIds] = useState(() => new Set());
  useEffect(() => leasePhotos(runtime, leasedIds), [runtime, leasedIds]);

  return useMutation({
    async mutationFn(listUris) {
      for (const uri of await listUris()) {
        const photoId = createUuid();
        leasedIds.add(photoId);
        await files.copyFile(await photos.compressPhoto(uri), getPhotoPath(photoId));
        onStored(photoId);
      }
    },
  });
}
