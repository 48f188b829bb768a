import type { SoundListener } from "./sound-event";

export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag, such as "en-GB". */
  language: string;
}

export interface Utterance {
  text: string;
  /** 1 is the engine's normal rate. */
  rate: number;
  /** Null, or an id that this phone does not have, selects the default voice. */
  voiceId: string | null;
}

export interface SpeechSynthesizer {
  /** Lists the voices that work offline. Resolves with an empty array when there is no engine. */
  listVoices(): Promise<Voice[]>;
  /** Reports errors through `listener` and never throws. */
  speakUtterance(utterance: Utterance, listener: SoundListener): void;
  stopSpeech(): void;
}
