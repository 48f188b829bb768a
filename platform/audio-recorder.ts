export type PermissionStatus = "undetermined" | "granted" | "denied";

interface RecorderStatus {
  /** False after the system interrupted the recording or the recorder failed. */
  isRecording: boolean;
  durationMs: number;
  /** The input level, from 0 (silence) to 1. */
  level: number;
}

export interface RecorderSession {
  getStatus(): RecorderStatus;
  /** Releases the microphone, also when it rejects. Returns the absolute URI of a new, valid cache file. */
  stopRecording(): Promise<string>;
}

export interface AudioRecorder {
  getPermission(): Promise<PermissionStatus>;
  /** Prompts unless the permission is granted or the system no longer allows a prompt. */
  requestPermission(): Promise<PermissionStatus>;
  /** Leaves the microphone released when it rejects. */
  startRecording(): Promise<RecorderSession>;
}
