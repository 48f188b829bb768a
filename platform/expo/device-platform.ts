import type { AppPlatform } from "@/platform/app-platform";
import { appLifecycle } from "./app-lifecycle";
import { audioPlayer } from "./audio-player";
import { audioRecorder } from "./audio-recorder";
import { bundledAssets } from "./bundled-assets";
import { cryptoProvider } from "./crypto-provider";
import { fileExchange } from "./file-exchange";
import { fileStore } from "./file-store";
import { haptics } from "./haptics";
import { imageCodec } from "./image-codec";
import { imagePicker } from "./image-picker";
import { keyValueStore } from "./key-value-store";
import { printer } from "./printer";
import { speechSynthesizer } from "./speech-synthesizer";
import { systemSettings } from "./system-settings";
import { wakeLock } from "./wake-lock";

export const devicePlatform: AppPlatform = {
  appLifecycle,
  audioPlayer,
  audioRecorder,
  bundledAssets,
  cryptoProvider,
  fileExchange,
  fileStore,
  haptics,
  imageCodec,
  imagePicker,
  keyValueStore,
  printer,
  speechSynthesizer,
  systemSettings,
  wakeLock,
};
