import { act, fireEvent } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { advanceTime } from "./render-app";

/** Presses Android's Back button. On iOS, performs VoiceOver's escape gesture with the focus on `focusedElement`. */
export async function pressSystemBack(focusedElement) {
  if (Platform.OS === "android") {
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  } else {
    fireEvent(focusedElement, "accessibilityEscape");
  }
  await advanceTime();
}
