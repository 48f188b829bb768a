import type { SoundListener } from "./sound-event";

export interface AudioPlayer {
  /** Plays the file at the absolute `uri` from its start. Reports errors through `listener` and never throws. */
  playFile(uri: string, listener: SoundListener): void;
  stopPlayback(): void;
}
