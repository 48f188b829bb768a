import type { AudioPlayer } from "@/platform/audio-player";

let activeAudio: HTMLAudioElement | null = null;

export const audioPlayer: AudioPlayer = {
  playFile(uri, listener) {
    activeAudio = new Audio(uri);
    activeAudio.addEventListener("ended", () => listener("finished"));
    activeAudio.addEventListener("error", () => listener("failed"));
    activeAudio.play().then(
      () => listener("started"),
      () => listener("failed"),
    );
  },
  stopPlayback: () => activeAudio?.pause(),
};
