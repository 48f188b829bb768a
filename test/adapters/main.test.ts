import "@/main";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { devicePlatform } from "@/platform/expo/device-platform";
import { setAudioModeAsync } from "./mocks/expo-audio";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-audio", () => require("./mocks/expo-audio"));
jest.mock("expo-file-system", () => require("./mocks/expo-file-system"));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock("@react-native-async-storage/async-storage", () => ({}));
// Both use require.context, which only Metro provides.
jest.mock("@/app-root", () => ({ AppRoot: () => null }));
jest.mock("@/assets/generated-modules", () => ({}));

test("registers the app with the device's adapters", () => {
  const [renderRoot] = registerRootComponent.mock.lastCall;

  expect(renderRoot().props.platform).toBe(devicePlatform);
});

test("holds the splash screen", () => {
  expect(preventAutoHideAsync).toHaveBeenCalled();
});

test("lets sound play through the silent switch from the start", () => {
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, interruptionMode: "doNotMix", allowsRecording: false }),
  );
});
