jest.mock("expo-audio", () => require("./mocks/expo-audio"));
jest.mock("expo-file-system", () => require("./mocks/expo-file-system"));

const GRANTED = { granted: true, canAskAgain: true };
const ASKABLE = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

/** Loads the adapter as a new launch does. */
function loadRecorder(permission) {
  jest.resetModules();
  const expoAudio = require("expo-audio");
  expoAudio.getRecordingPermissionsAsync.mockResolvedValue(permission);
  expoAudio.requestRecordingPermissionsAsync.mockResolvedValue(permission);
  return { expoAudio, audioRecorder: require("@/platform/expo/audio-recorder").audioRecorder };
}

test.each([
  [GRANTED, "granted"],
  [ASKABLE, "undetermined"],
  [BLOCKED, "denied"],
])("reports the permission %j as %s", async (permission, expectedStatus) => {
  expect(await loadRecorder(permission).audioRecorder.getPermission()).toBe(expectedStatus);
});

test("does not request a permission that is granted", async () => {
  const { audioRecorder, expoAudio } = loadRecorder(GRANTED);

  expect(await audioRecorder.requestPermission()).toBe("granted");
  expect(expoAudio.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test("keeps reporting a refusal although Android could ask again", async () => {
  const { audioRecorder } = loadRecorder(ASKABLE);

  await audioRecorder.requestPermission();

  expect(await audioRecorder.getPermission()).toBe("denied");
});

test("reports a permission that was granted in the system settings after a refusal", async () => {
  const { audioRecorder, expoAudio } = loadRecorder(ASKABLE);
  await audioRecorder.requestPermission();

  expoAudio.getRecordingPermissionsAsync.mockResolvedValue(GRANTED);

  expect(await audioRecorder.getPermission()).toBe("granted");
});
