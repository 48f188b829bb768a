export const SUPPORTER_CODE_LENGTH = 4;

/** Shown on screen when the code is forgotten. It is no secret: its length puts it beyond random taps. */
export const RECOVERY_CHALLENGE = "49172863";
/** Turns the lock off. Reversing takes intent, which copying the digits would not. */
export const RECOVERY_CODE = [...RECOVERY_CHALLENGE].reverse().join("");
export const RECOVERY_MESSAGE = "The supporter lock is off. You can set a new code in Settings.";

/** Whether repeated taps on one key would enter `code`, which is the accident that the lock guards against. */
export function isRepeatedDigitCode(code: string): boolean {
  return new Set(code).size === 1;
}
