function createFakePlayer({ onStatus, onError }) {
  const player = {
    uri: null,
    isPlaying: false,
    volume: 1,
    lockScreenMetadata: null,
    loadFile: (uri) => Object.assign(player, { uri }),
    play: async () => Object.assign(player, { isPlaying: true }),
    pause: () => Object.assign(player, { isPlaying: false }),
    setVolume: (volume) => Object.assign(player, { volume }),
    setLockScreenMetadata: (lockScreenMetadata) => Object.assign(player, { lockScreenMetadata }),
    emitError: onError,

    /** Starts or pauses this player alone, as the lock screen or a call does. */
    emitSystemChange(isPlaying) {
      player.isPlaying = isPlaying;
      onStatus(isPlaying);
    },
  };
  return player;
}

/** Implements the `audio` service. A player is found by the id of its file, or its stream's URL. */
export function createFakeAudio() {
  const players = [];
  const getFileId = ({ uri }) => uri.match(/^file:.*\/(.+)\.flac$/)?.[1] ?? uri;
  return {
    applyPlaybackMode: jest.fn(async () => {}),
    createLoopPlayer(listeners) {
      players.push(createFakePlayer(listeners));
      return players.at(-1);
    },
    getPlayer: (fileId) => players.find((player) => getFileId(player) === fileId),
    listPlayingIds: () => players.filter(({ isPlaying }) => isPlaying).map(getFileId),
  };
}

/** Returns a promise that the test settles through `service.pendingCall`, or that `signal` ends. */
function createPendingCall(service, options) {
  return new Promise((resolve, reject) => {
    service.pendingCall = { ...options, resolve, reject };
    options.signal.addEventListener('abort', () => resolve(''));
  });
}

/** Implements the `speech` and `speechRecognition` services. */
export function createFakeVoice() {
  const speech = {
    speakText: jest.fn((text, options) => createPendingCall(speech, { text, ...options })),
  };
  const speechRecognition = {
    isAvailable: jest.fn(() => true),
    requestPermission: jest.fn(async () => true),
    recognizeSpeech: jest.fn((options) => createPendingCall(speechRecognition, options)),
    finishRecognition: jest.fn(),
  };
  return { speech, speechRecognition };
}
