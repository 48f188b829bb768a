import type { AppLifecycle } from "./app-lifecycle";
import type { AudioPlayer } from "./audio-player";
import type { AudioRecorder } from "./audio-recorder";
import type { BundledAssets } from "./bundled-assets";
import type { CryptoProvider } from "./crypto-provider";
import type { FileExchange } from "./file-exchange";
import type { FileStore } from "./file-store";
import type { Haptics } from "./haptics";
import type { ImageCodec } from "./image-codec";
import type { ImagePicker } from "./image-picker";
import type { KeyValueStore } from "./key-value-store";
import type { Printer } from "./printer";
import type { SpeechSynthesizer } from "./speech-synthesizer";
import type { SystemSettings } from "./system-settings";
import type { WakeLock } from "./wake-lock";

/** Every device capability that the app uses. Each entry point hands in its own implementation. */
export interface AppPlatform {
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  bundledAssets: BundledAssets;
  cryptoProvider: CryptoProvider;
  fileExchange: FileExchange;
  fileStore: FileStore;
  haptics: Haptics;
  imageCodec: ImageCodec;
  imagePicker: ImagePicker;
  keyValueStore: KeyValueStore;
  printer: Printer;
  speechSynthesizer: SpeechSynthesizer;
  systemSettings: SystemSettings;
  wakeLock: WakeLock;
}
