import { createFakePlatform } from "@/test/fakes/fake-platform";
import { launchServices } from "@/test/support/storage";

let platform, recordingService;

beforeEach(async () => {
  jest.useFakeTimers();
  platform = createFakePlatform();
  ({ recordingService } = await launchServices(platform));
});

async function recordUntil(durationMs, endRecording) {
  const result = recordingService.recordAudio();
  await jest.advanceTimersByTimeAsync(durationMs);
  endRecording();
  await jest.advanceTimersByTimeAsync(100);
  return result;
}

test("stops by itself at 60 seconds", async () => {
  const result = recordingService.recordAudio();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await result).toMatchObject({ status: "recorded", durationMs: 60_000 });
});

test("keeps a recording of exactly 0.5 seconds", async () => {
  expect(await recordUntil(500, recordingService.stopRecording)).toMatchObject({ status: "recorded" });
});

test("deletes a recording shorter than 0.5 seconds", async () => {
  expect(await recordUntil(499, recordingService.stopRecording)).toEqual({ status: "tooShort" });
  expect(await platform.fileStore.listFileNames(platform.fileStore.cacheDirectoryUri)).toEqual([]);
});

test("keeps what was recorded when the app leaves the foreground", async () => {
  const result = await recordUntil(2000, () => platform.appLifecycle.setActive(false));

  expect(result).toMatchObject({ status: "recorded", durationMs: 2000 });
});

test("keeps what was recorded when the system interrupts", async () => {
  const result = await recordUntil(2000, () => {
    platform.audioRecorder.isRecording = false;
  });

  expect(result).toMatchObject({ status: "recorded", durationMs: 2000 });
});

test("ends one recording before it starts the next", async () => {
  const firstResult = await recordUntil(1000, recordingService.recordAudio);

  expect(firstResult).toMatchObject({ status: "recorded", durationMs: 1000 });
  expect(platform.audioRecorder.isRecording).toBe(true);
});

test("releases the microphone when it is stopped before the recorder has started", async () => {
  const result = recordingService.recordAudio();
  recordingService.stopRecording();
  await result;

  expect(platform.audioRecorder.isRecording).toBe(false);
});

test("keeps the screen awake only while recording", async () => {
  let lockCountWhileRecording;

  await recordUntil(1000, () => {
    lockCountWhileRecording = platform.wakeLock.lockCount;
    recordingService.stopRecording();
  });

  expect([lockCountWhileRecording, platform.wakeLock.lockCount]).toEqual([1, 0]);
});

test("reports a refused permission", async () => {
  platform.audioRecorder.promptResult = "denied";

  expect(await recordingService.recordAudio()).toEqual({ status: "denied" });
});

test("reports a recorder that does not start", async () => {
  platform.audioRecorder.shouldFailToStart = true;

  expect(await recordingService.recordAudio()).toEqual({ status: "failed" });
});
