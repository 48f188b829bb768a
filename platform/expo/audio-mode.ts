import { type AudioMode, setAudioModeAsync } from "expo-audio";
import { ignoreError } from "@/utils/ignore-error";

/** Sets every field, because a mode replaces the previous one and iOS defaults playsInSilentMode to false. */
const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: "doNotMix",
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

/** Also applies to speech. Never rejects, so that a refused mode cannot discard a finished recording. */
export function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync(PLAYBACK_MODE).catch(ignoreError);
}

export function enterRecordingMode(): Promise<void> {
  return setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true });
}
