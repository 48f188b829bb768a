import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import type { AudioRecorder, PermissionStatus } from "@/platform/audio-recorder";
import { startRecorderSession } from "./recorder-session";

// Android reports a first refusal and an expired "Only this time" grant alike, as denied with canAskAgain.
let wasRefusedSinceLaunch = false;

async function getPermission(): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  if (granted) {
    return "granted";
  }
  return canAskAgain && !wasRefusedSinceLaunch ? "undetermined" : "denied";
}

async function requestPermission(): Promise<PermissionStatus> {
  // On Android a request can pause the activity even when the permission is granted, which ends a recording.
  if ((await getPermission()) === "granted") {
    return "granted";
  }
  const { granted } = await requestRecordingPermissionsAsync();
  wasRefusedSinceLaunch = !granted;
  return granted ? "granted" : "denied";
}

export const audioRecorder: AudioRecorder = { getPermission, requestPermission, startRecording: startRecorderSession };
