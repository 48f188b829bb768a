import { type AudioStatus, createAudioPlayer } from "expo-audio";
import { File } from "expo-file-system";
import type { AudioPlayer } from "@/platform/audio-player";
import type { SoundEvent, SoundListener } from "@/platform/sound-event";

/** iOS can report the pause at the end of a file before it reports didJustFinish. */
const END_TOLERANCE_SECONDS = 0.25;

let releaseActivePlayer: (() => void) | null = null;

function getSoundEvent(status: AudioStatus, hasStarted: boolean): SoundEvent | null {
  if (status.error) {
    return "failed";
  }
  if (status.didJustFinish) {
    return "finished";
  }
  if (!hasStarted) {
    return status.playing && status.isLoaded ? "started" : null;
  }
  if (status.playing || status.isBuffering) {
    return null;
  }
  return status.duration - status.currentTime <= END_TOLERANCE_SECONDS ? "finished" : "interrupted";
}

function stopPlayback(): void {
  const releasePlayer = releaseActivePlayer;
  releaseActivePlayer = null;
  releasePlayer?.();
}

// Each file gets its own player. A reused one would deliver the previous file's events, and expo-audio would resume
// it after a call or a return to the foreground, even after pause().
function startPlayer(uri: string, listener: SoundListener): void {
  // Without keepAudioSessionActive, iOS deactivates the session 100 ms after a pause, during the next sound.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  let hasStarted = false;
  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    const event = getSoundEvent(status, hasStarted);
    if (event === null) {
      return;
    }
    if (event === "started") {
      hasStarted = true;
    } else {
      stopPlayback();
    }
    listener(event);
  });
  releaseActivePlayer = () => {
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  };
  player.replace({ uri });
  player.play();
}

export const audioPlayer: AudioPlayer = {
  stopPlayback,
  playFile(uri, listener) {
    stopPlayback();
    try {
      if (new File(uri).exists) {
        startPlayer(uri, listener);
      } else {
        listener("failed");
      }
    } catch {
      stopPlayback();
      listener("failed");
    }
  },
};
