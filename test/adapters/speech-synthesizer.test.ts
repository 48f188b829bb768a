jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));
jest.useFakeTimers();

const OFFLINE_VOICE_ID = "en-gb-x-gba-local";
const VOICES = [OFFLINE_VOICE_ID, "en-gb-x-gba-network", "com.apple.speech.synthesis.voice.Bubbles"].map(
  (identifier) => ({ identifier, name: identifier, language: "en-GB" }),
);

let expoSpeech;
let speechSynthesizer;

beforeEach(() => {
  jest.resetModules();
  expoSpeech = require("expo-speech");
  expoSpeech.getAvailableVoicesAsync.mockResolvedValue(VOICES);
  ({ speechSynthesizer } = require("@/platform/expo/speech-synthesizer"));
});

async function speakCaption(voiceId = null) {
  const events = [];
  speechSynthesizer.speakUtterance({ text: "Wash the rice", rate: 0.9, voiceId }, (event) => events.push(event));
  await jest.advanceTimersByTimeAsync(0);
  return { events, options: expoSpeech.speak.mock.lastCall?.[1] };
}

function delayEngineStart(delayMs) {
  expoSpeech.getAvailableVoicesAsync.mockReturnValue(new Promise((resolve) => setTimeout(resolve, delayMs, VOICES)));
}

test("lists neither online nor novelty voices", async () => {
  expect(await speechSynthesizer.listVoices()).toEqual([
    { id: OFFLINE_VOICE_ID, name: OFFLINE_VOICE_ID, language: "en-GB" },
  ]);
});

test("lists no voices when the engine does not start in time", async () => {
  delayEngineStart(60_000);

  const [voices] = await Promise.all([speechSynthesizer.listVoices(), jest.runAllTimersAsync()]);

  expect(voices).toEqual([]);
});

test("speaks with the chosen voice and rate", async () => {
  expect((await speakCaption(OFFLINE_VOICE_ID)).options).toMatchObject({ voice: OFFLINE_VOICE_ID, rate: 0.9 });
});

test("uses the default voice when the chosen one is not installed", async () => {
  expect((await speakCaption("voice-of-another-phone")).options.voice).toBeUndefined();
});

test("lists the voices once for several utterances", async () => {
  await speakCaption(OFFLINE_VOICE_ID);
  await speakCaption(OFFLINE_VOICE_ID);

  expect(expoSpeech.getAvailableVoicesAsync).toHaveBeenCalledTimes(1);
});

test("uses the default voice when the chosen one was removed while the app was in the background", async () => {
  await speakCaption(OFFLINE_VOICE_ID);
  const [, emitChange] = require("react-native").AppState.addEventListener.mock.lastCall;

  expoSpeech.getAvailableVoicesAsync.mockResolvedValue([]);
  emitChange("active");

  expect((await speakCaption(OFFLINE_VOICE_ID)).options.voice).toBeUndefined();
});

test("speaks when the engine cannot list its voices", async () => {
  expoSpeech.getAvailableVoicesAsync.mockRejectedValue(new Error("Unable to get voices"));

  await speakCaption();

  expect(expoSpeech.speak).toHaveBeenCalledTimes(1);
});

test("stops queued speech before it speaks", async () => {
  await speakCaption();

  expect(expoSpeech.stop.mock.invocationCallOrder[0]).toBeLessThan(expoSpeech.speak.mock.invocationCallOrder[0]);
});

test("never speaks an utterance that was stopped while the engine started", async () => {
  delayEngineStart(2000);
  await speakCaption();

  speechSynthesizer.stopSpeech();
  await jest.runAllTimersAsync();

  expect(expoSpeech.speak).not.toHaveBeenCalled();
});

test.each([
  ["onStart", "started"],
  ["onDone", "finished"],
  ["onStopped", "interrupted"],
  ["onError", "failed"],
])("reports %s as %s", async (callbackName, expectedEvent) => {
  const { events, options } = await speakCaption();

  options[callbackName]();

  expect(events).toEqual([expectedEvent]);
});

test("ignores the done event of a replaced utterance", async () => {
  const previous = await speakCaption();
  const current = await speakCaption();

  previous.options.onDone();

  expect([...previous.events, ...current.events]).toEqual([]);
});
