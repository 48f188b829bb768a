import { audioPlayer } from "@/platform/expo/audio-player";
import { audio, createAudioPlayer, resetAudio } from "./mocks/expo-audio";
import { disk } from "./mocks/expo-file-system";

jest.mock("expo-audio", () => require("./mocks/expo-audio"));
jest.mock("expo-file-system", () => require("./mocks/expo-file-system"));

const FILE_URI = "file:///documents/media/recording.m4a";
const PLAYING_STATUS = { playing: true, isLoaded: true, currentTime: 1, duration: 5, error: null };

function playFile(uri = FILE_URI) {
  const events = [];
  audioPlayer.playFile(uri, (event) => events.push(event));
  return { events, player: audio.players.at(-1) };
}

beforeEach(() => {
  resetAudio();
  disk.files.set(FILE_URI, [1]);
});

test("keeps the audio session active for the speech or recording that follows", () => {
  playFile();

  expect(createAudioPlayer).toHaveBeenLastCalledWith(null, { keepAudioSessionActive: true });
});

test("reports nothing while the file loads", () => {
  const { events, player } = playFile();

  player.emitStatus({ ...PLAYING_STATUS, playing: false, isLoaded: false });

  expect(events).toEqual([]);
});

test("reports the start once, also across buffering", () => {
  const { events, player } = playFile();

  player.emitStatus(PLAYING_STATUS);
  player.emitStatus({ ...PLAYING_STATUS, playing: false, isBuffering: true });
  player.emitStatus(PLAYING_STATUS);

  expect(events).toEqual(["started"]);
});

test.each([
  ["the finish event", "finished", { didJustFinish: true }],
  ["a pause at the end of the file", "finished", { currentTime: 4.98 }],
  ["a pause by a phone call", "interrupted", { currentTime: 2 }],
  ["a decoding error", "failed", { error: "Source error" }],
])("reports %s as %s and releases the player", (_cause, expectedEvent, status) => {
  const { events, player } = playFile();
  player.emitStatus(PLAYING_STATUS);

  player.emitStatus({ ...PLAYING_STATUS, playing: false, ...status });

  expect(events).toEqual(["started", expectedEvent]);
  expect(player.isReleased).toBe(true);
});

test("fails at once for a missing file", () => {
  expect(playFile("file:///documents/media/missing.m4a").events).toEqual(["failed"]);
});

test("fails without throwing when the system refuses the audio session", () => {
  audio.isSessionRefused = true;

  const { events, player } = playFile();

  expect(events).toEqual(["failed"]);
  expect(player.isReleased).toBe(true);
});

test("silences and releases the previous player", () => {
  const { player } = playFile();

  playFile();

  expect(player.pause).toHaveBeenCalled();
  expect(player.remove).toHaveBeenCalled();
  expect(player.isReleased).toBe(true);
});

test("ignores a late event of the previous file", () => {
  const previous = playFile();
  const current = playFile();

  previous.player.emitStatus({ ...PLAYING_STATUS, didJustFinish: true });

  expect([...previous.events, ...current.events]).toEqual([]);
  expect(current.player.isReleased).toBe(false);
});
