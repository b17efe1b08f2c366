/** The only mood that a free user can play. */
export const DEFAULT_MOOD = 'original';

export const MUSIC_DIRECTORY = 'cache/music';

/** Returns the `files` path of a track or an ambience. iOS takes the format from the extension. */
export const getAudioPath = ({ id }) => `${MUSIC_DIRECTORY}/${id}.flac`;

export const listAudioPaths = (soundtrack) => [soundtrack, soundtrack.ambience].map(getAudioPath);

/**
 * Returns the most recently used `soundtracks` whose files fit in `maxByteCount`. The first is
 * always retained, because it may be playing or downloading.
 * @param {object[]} soundtracks Most recently used first.
 * @param {Map<string, number>} sizesByPath The stored files.
 * @param {number} maxByteCount
 */
export function selectRetainedSoundtracks(soundtracks, sizesByPath, maxByteCount) {
  const countBytes = (selection) =>
    [...new Set(selection.flatMap(listAudioPaths))].reduce(
      (byteCount, path) => byteCount + (sizesByPath.get(path) ?? 0),
      0,
    );
  const retained = soundtracks.filter(
    (soundtrack, index) => index === 0 || sizesByPath.has(getAudioPath(soundtrack)),
  );
  while (retained.length > 1 && countBytes(retained) > maxByteCount) retained.pop();
  return retained;
}
