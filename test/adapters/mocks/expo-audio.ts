import { disk } from "./expo-file-system";

/** The state of a mocked expo-audio. `calls` lists the mode changes and the recorder's calls in order. */
export const audio = { calls: [], players: [], recorders: [], isSessionRefused: false };

export function resetAudio() {
  Object.assign(audio, { calls: [], players: [], recorders: [], isSessionRefused: false });
}

class SharedObject {
  listeners = new Set();
  isReleased = false;

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  removeAllListeners() {
    this.listeners.clear();
  }
  emitStatus(status) {
    this.listeners.forEach((listener) => listener(status));
  }
  release() {
    this.isReleased = true;
  }
}

class AudioPlayer extends SharedObject {
  replace = jest.fn();
  pause = jest.fn();
  remove = jest.fn();

  play() {
    if (audio.isSessionRefused) {
      throw new Error("Session activation failed");
    }
  }
}

class AudioRecorder extends SharedObject {
  isRecording = false;
  metering = -160;
  /** Emitted after stop() has resolved. Null emits nothing. */
  finishStatus = { isFinished: true, hasError: false };

  constructor(options) {
    super();
    this.options = options;
    audio.recorders.push(this);
  }
  async prepareToRecordAsync() {
    audio.calls.push("prepare");
    this.uri = `file:///cache/recording-${audio.recorders.length}.m4a`;
    disk.files.set(this.uri, [1, 2, 3]);
  }
  record() {
    audio.calls.push("record");
    this.isRecording = !audio.isSessionRefused;
  }
  getStatus() {
    return { isRecording: true, durationMillis: 1500, metering: this.metering };
  }
  async stop() {
    audio.calls.push("stop");
    if (this.finishStatus !== null) {
      setTimeout(() => this.emitStatus(this.finishStatus), 10);
    }
  }
}

export const AudioModule = { AudioRecorder };

export const RecordingPresets = {
  HIGH_QUALITY: { extension: ".m4a", ios: { outputFormat: "aac " }, android: { outputFormat: "mpeg4" } },
};

export const createAudioPlayer = jest.fn(() => {
  audio.players.push(new AudioPlayer());
  return audio.players.at(-1);
});

export const setAudioModeAsync = jest.fn(async ({ allowsRecording }) => {
  audio.calls.push(allowsRecording ? "recording mode" : "playback mode");
});

export const getRecordingPermissionsAsync = jest.fn();
export const requestRecordingPermissionsAsync = jest.fn();
