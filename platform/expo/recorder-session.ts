import { AudioModule, type AudioRecorder as NativeRecorder, type RecordingOptions, RecordingPresets } from "expo-audio";
import { Platform } from "react-native";
import type { RecorderSession } from "@/platform/audio-recorder";
import { ignoreError } from "@/utils/ignore-error";
import { enterPlaybackMode, enterRecordingMode } from "./audio-mode";
import { fileStore } from "./file-store";
import { waitWithTimeout } from "./wait-with-timeout";

/** Mono AAC in an .m4a file, which both platforms play. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const SILENCE_DECIBELS = -50;
const FINISH_EVENT_TIMEOUT_MS = 1000;

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

function createRecorder(): NativeRecorder {
  // Unlike prepareToRecordAsync, the constructor expects the platform's options at the top level.
  const platformOptions = Platform.OS === "ios" ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  return new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
}

async function releaseMicrophone(recorder: NativeRecorder): Promise<void> {
  recorder.release();
  await enterPlaybackMode();
}

function createSession(recorder: NativeRecorder, fileUri: string): RecorderSession {
  let hasFailed = false;
  const finishEvent = new Promise<void>((resolve) => {
    recorder.addListener("recordingStatusUpdate", ({ hasError, mediaServicesDidReset = false }) => {
      hasFailed ||= hasError || mediaServicesDidReset;
      resolve();
    });
  });

  async function finishFile(): Promise<void> {
    await recorder.stop();
    // On Android a failed stop resolves, then emits the error. After an interruption iOS can emit nothing.
    await waitWithTimeout(finishEvent, FINISH_EVENT_TIMEOUT_MS);
    const byteCount = await fileStore.getFileSize(fileUri);
    if (hasFailed || !byteCount) {
      throw new Error(`Recording ${fileUri} is invalid: hasFailed=${hasFailed}, byteCount=${byteCount}`);
    }
  }

  return {
    getStatus() {
      const { durationMillis, metering } = recorder.getStatus();
      return {
        // On iOS the property reads the system's recorder, while the status field can miss an interruption.
        isRecording: recorder.isRecording && !hasFailed,
        durationMs: Math.round(durationMillis),
        level: convertDecibelsToLevel(metering),
      };
    },
    async stopRecording() {
      try {
        await finishFile();
        return fileUri;
      } catch (error) {
        await fileStore.deleteFile(fileUri).catch(ignoreError);
        throw error;
      } finally {
        recorder.removeAllListeners("recordingStatusUpdate");
        await releaseMicrophone(recorder);
      }
    },
  };
}

/** Uses a new recorder each time: iOS starts an idle prepared one on foregrounding, and Android cannot prepare twice. */
export async function startRecorderSession(): Promise<RecorderSession> {
  const recorder = createRecorder();
  try {
    await enterRecordingMode();
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
    // On iOS, record() returns normally when the system refuses the microphone, as it does during a call.
    if (!recorder.isRecording || !recorder.uri) {
      throw new Error(`The recorder did not start: isRecording=${recorder.isRecording}, uri=${recorder.uri}`);
    }
    return createSession(recorder, recorder.uri);
  } catch (error) {
    await releaseMicrophone(recorder);
    throw error;
  }
}
