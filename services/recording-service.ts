import { MAX_RECORDING_DURATION_MS, MIN_RECORDING_DURATION_MS } from "@/domain/story";
import type { AppPlatform } from "@/platform/app-platform";
import type { RecorderSession } from "@/platform/audio-recorder";
import { ignoreError } from "@/utils/ignore-error";
import { createObservable, type Observable } from "@/utils/observable";
import { createTaskQueue } from "@/utils/task-queue";
import type { PlaybackService } from "./playback-service";

const METER_INTERVAL_MS = 100;

/** `fileUri` is an absolute cache URI. The caller moves the file into the media store or deletes it. */
export type RecordingResult =
  | { status: "recorded"; fileUri: string; durationMs: number }
  | { status: "tooShort" }
  | { status: "denied" }
  | { status: "failed" };

interface RecordingMeter {
  durationMs: number;
  /** From 0 (silence) to 1. */
  level: number;
}

export interface RecordingService {
  isRecording: Observable<boolean>;
  /** Changes every METER_INTERVAL_MS while recording. */
  meter: Observable<RecordingMeter>;
  /**
   * Ends the previous recording, requests the permission, and records until stopRecording is called, the maximum
   * duration is reached, the app leaves the foreground or the system interrupts. Never rejects.
   */
  recordAudio(): Promise<RecordingResult>;
  stopRecording(): void;
}

export function createRecordingService(
  { appLifecycle, audioRecorder, fileStore, wakeLock }: AppPlatform,
  playbackService: PlaybackService,
): RecordingService {
  const isRecording = createObservable(false);
  const meter = createObservable<RecordingMeter>({ durationMs: 0, level: 0 });
  const enqueueTask = createTaskQueue();
  let requestStop: (() => void) | null = null;

  /** Returns whether the recording continues. */
  function updateMeter(session: RecorderSession): boolean {
    const status = session.getStatus();
    // A recorder that the system stopped reports a duration of 0.
    const durationMs = Math.min(Math.max(status.durationMs, meter.getValue().durationMs), MAX_RECORDING_DURATION_MS);
    meter.setValue({ durationMs, level: status.level });
    return status.isRecording && durationMs < MAX_RECORDING_DURATION_MS;
  }

  async function waitForEnd(session: RecorderSession, stopRequest: Promise<void>): Promise<void> {
    const releaseWakeLock = wakeLock.acquireLock();
    const removeListener = appLifecycle.addListener((isActive) => {
      if (!isActive) {
        stopRecording();
      }
    });
    const interval = setInterval(() => {
      if (!updateMeter(session)) {
        stopRecording();
      }
    }, METER_INTERVAL_MS);
    await stopRequest;
    clearInterval(interval);
    removeListener();
    releaseWakeLock();
  }

  async function runRecording(stopRequest: Promise<void>): Promise<RecordingResult> {
    try {
      if ((await audioRecorder.requestPermission()) !== "granted") {
        return { status: "denied" };
      }
      playbackService.stopPlayback();
      const session = await audioRecorder.startRecording();
      meter.setValue({ durationMs: 0, level: 0 });
      isRecording.setValue(true);
      await waitForEnd(session, stopRequest);
      updateMeter(session);
      const { durationMs } = meter.getValue();
      if (durationMs < MIN_RECORDING_DURATION_MS) {
        // Android fails to stop a recorder that has no audio data yet.
        await session.stopRecording().then(fileStore.deleteFile).catch(ignoreError);
        return { status: "tooShort" };
      }
      return { status: "recorded", fileUri: await session.stopRecording(), durationMs };
    } catch {
      return { status: "failed" };
    } finally {
      isRecording.setValue(false);
    }
  }

  function stopRecording(): void {
    requestStop?.();
  }

  function recordAudio(): Promise<RecordingResult> {
    stopRecording();
    const stopRequest = new Promise<void>((resolve) => {
      requestStop = resolve;
    });
    return enqueueTask(() => runRecording(stopRequest));
  }

  return { isRecording, meter, recordAudio, stopRecording };
}
