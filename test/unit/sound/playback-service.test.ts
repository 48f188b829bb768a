import { createFakePlatform } from "@/test/fakes/fake-platform";
import { launchServices } from "@/test/support/storage";

const SPEECH_REQUEST = { soundId: "caption", fileUri: null, text: "Mix it well." };

let platform, services, playbackService, recordingRequest;

beforeEach(async () => {
  jest.useFakeTimers();
  platform = createFakePlatform();
  services = await launchServices(platform);
  playbackService = services.playbackService;
  const fileUri = services.mediaStore.resolveUri(await services.mediaStore.addBytes(new Uint8Array(4), "m4a"));
  recordingRequest = { soundId: "recording", fileUri, text: "Cut a slice." };
});

test("plays the recording and does not speak the text", async () => {
  const result = playbackService.playSound(recordingRequest);
  platform.audioPlayer.finishSound();

  expect(await result).toBe("finished");
  expect(platform.speechSynthesizer.utterances).toEqual([]);
});

test.each(["fail", "hang"])("speaks the text when the player's behaviour is %s", async (behavior) => {
  platform.audioPlayer.behavior = behavior;

  void playbackService.playSound(recordingRequest);
  await jest.advanceTimersByTimeAsync(6000);

  expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(["Cut a slice."]);
});

test("stops the active sound when another starts", async () => {
  const firstResult = playbackService.playSound(recordingRequest);

  void playbackService.playSound(SPEECH_REQUEST);

  expect(await firstResult).toBe("stopped");
  expect(platform.audioPlayer.isPlaying()).toBe(false);
  expect(playbackService.activeRequest.getValue()).toBe(SPEECH_REQUEST);
});

test("does not fall back to speech for a request that was stopped as its recording failed", async () => {
  platform.audioPlayer.behavior = "fail";

  const result = playbackService.playSound(recordingRequest);
  playbackService.stopPlayback();

  expect(await result).toBe("stopped");
  expect(platform.speechSynthesizer.utterances).toEqual([]);
});

test.each(["hang", "start"])("times out when speech never ends and its behaviour is %s", async (behavior) => {
  platform.speechSynthesizer.behavior = behavior;

  const result = playbackService.playSound(SPEECH_REQUEST);
  await jest.runAllTimersAsync();

  expect(await result).toBe("timedOut");
});

test("treats an interruption by the system as stopped", async () => {
  const result = playbackService.playSound(recordingRequest);
  platform.audioPlayer.finishSound("interrupted");

  expect(await result).toBe("stopped");
});

test("stops when the app leaves the foreground", async () => {
  const result = playbackService.playSound(SPEECH_REQUEST);
  platform.appLifecycle.setActive(false);

  expect(await result).toBe("stopped");
});

test("fails a request with no recording and blank text", async () => {
  expect(await playbackService.playSound({ ...SPEECH_REQUEST, text: " " })).toBe("failed");
});

test("speaks with the chosen rate and voice", async () => {
  await services.settingsRepository.updateSettings({ speechRate: "slow", voiceId: "voice-de" });

  void playbackService.playSound(SPEECH_REQUEST);

  expect(platform.speechSynthesizer.utterances).toEqual([{ text: "Mix it well.", rate: 0.7, voiceId: "voice-de" }]);
});
