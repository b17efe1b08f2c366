import { useEffect } from 'react';
import { listReferencedPhotoIds } from '../../db/plays/records.js';
import { getPhotoPath, PHOTO_DIRECTORY } from '../../lib/plays/playRecord.js';
import { memoizePerRuntime, useRuntime } from '../runtime.js';

const getLeases = memoizePerRuntime(() => new Set());

const listLeasedPaths = (runtime) =>
  [...getLeases(runtime)].flatMap((photoIds) => [...photoIds]).map(getPhotoPath);

/** Deletes each photo file that neither a play nor an open lease refers to. */
export async function sweepOrphanedPhotos(runtime) {
  const { files } = runtime.services;
  const storedFiles = await files.listFiles(PHOTO_DIRECTORY);
  // Leases are read first: a lease that ends after this line has saved its play by then.
  const leasedPaths = listLeasedPaths(runtime);
  const referencedIds = await runtime.database.read(listReferencedPhotoIds);
  const keptPaths = new Set([...leasedPaths, ...referencedIds.map(getPhotoPath)]);
  for (const { path } of storedFiles) {
    if (!keptPaths.has(path)) await files.deleteFile(path);
  }
}

/**
 * Protects the files of `photoIds` from the sweep while no play refers to them yet.
 * @param {Set<string>} photoIds May grow while the lease is open.
 * @returns {() => void} Ends the lease and sweeps.
 */
export function leasePhotos(runtime, photoIds) {
  getLeases(runtime).add(photoIds);
  return () => {
    getLeases(runtime).delete(photoIds);
    sweepOrphanedPhotos(runtime).catch(runtime.showError);
  };
}

/** Sweeps at launch, for the photos of a form that was open when the app was killed. */
export function useLaunchPhotoSweep() {
  const runtime = useRuntime();
  useEffect(() => {
    sweepOrphanedPhotos(runtime).catch(runtime.showError);
  }, [runtime]);
}
