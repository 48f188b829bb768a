/** "interrupted" means that the system ended the sound, as a phone call does. */
export type SoundEvent = "started" | "finished" | "interrupted" | "failed";

/** An engine can stay silent without any event, so the caller applies timeouts. */
export type SoundListener = (event: SoundEvent) => void;
