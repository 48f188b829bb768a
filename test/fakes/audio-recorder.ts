import { randomUUID } from "node:crypto";

/** A recording's duration follows Date.now, so a test sets it by advancing the fake timers. */
export function createFakeAudioRecorder(fileStore) {
  const recorder = {
    permission: "undetermined",
    /** The user's answer to the permission prompt. */
    promptResult: "granted",
    shouldFailToStart: false,
    /** Set it to false to interrupt the recording, as a phone call does. */
    isRecording: false,
    /** The bytes of each finished recording. */
    recordings: [],
    getPermission: async () => recorder.permission,
    async requestPermission() {
      if (recorder.permission === "undetermined") {
        recorder.permission = recorder.promptResult;
      }
      return recorder.permission;
    },
    async startRecording() {
      if (recorder.shouldFailToStart || recorder.isRecording) {
        throw new Error("The microphone is in use");
      }
      const startTimeMs = Date.now();
      recorder.isRecording = true;
      return {
        getStatus: () => ({
          isRecording: recorder.isRecording,
          durationMs: recorder.isRecording ? Date.now() - startTimeMs : 0,
          level: 0.5,
        }),
        async stopRecording() {
          recorder.isRecording = false;
          const uri = `${fileStore.cacheDirectoryUri}${randomUUID()}.m4a`;
          const bytes = new Uint8Array(Buffer.from(`recording ${uri}`));
          await fileStore.writeFile(uri, bytes);
          recorder.recordings.push(bytes);
          return uri;
        },
      };
    },
  };
  return recorder;
}
