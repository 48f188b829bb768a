import type { AppPlatform } from "@/platform/app-platform";
import { encodeHex } from "@/utils/encode-hex";
import { audioPlayer } from "./audio-player";
import { audioRecorder } from "./audio-recorder";
import { bundledAssets } from "./bundled-assets";
import { fileExchange } from "./file-exchange";
import { fileStore } from "./file-store";
import { imageCodec } from "./image-codec";
import { imagePicker } from "./image-picker";
import { keyValueStore } from "./key-value-store";
import { printer } from "./printer";
import { speechSynthesizer } from "./speech-synthesizer";

export const browserPlatform: AppPlatform = {
  audioPlayer,
  audioRecorder,
  bundledAssets,
  fileExchange,
  fileStore,
  imageCodec,
  imagePicker,
  keyValueStore,
  printer,
  speechSynthesizer,
  appLifecycle: {
    addListener(listener) {
      const notifyListener = (): void => listener(!document.hidden);
      document.addEventListener("visibilitychange", notifyListener);
      return () => document.removeEventListener("visibilitychange", notifyListener);
    },
  },
  cryptoProvider: {
    createUuid: () => crypto.randomUUID(),
    hashBytes: async (bytes) => encodeHex(await crypto.subtle.digest("SHA-256", bytes.slice())),
  },
  haptics: { playLightImpact: () => void navigator.vibrate?.(10) },
  systemSettings: {
    openAppSettings: async () => alert("In the preview, allow it in the browser's site settings, beside the address."),
  },
  wakeLock: {
    acquireLock() {
      const lockRequest = navigator.wakeLock.request().catch(() => null);
      return () => void lockRequest.then((lock) => lock?.release());
    },
  },
};
