import { createTemporaryDirectory } from "@/test/support/temporary-directory";
import { createFakeAudioRecorder } from "./audio-recorder";
import { createFakeBundledAssets } from "./bundled-assets";
import { createFakeCryptoProvider } from "./crypto-provider";
import { createFakeFileExchange } from "./file-exchange";
import { createFakeFileStore } from "./file-store";
import { createFakeImageCodec } from "./image-codec";
import { createFakeImagePicker } from "./image-picker";
import { createFakeKeyValueStore } from "./key-value-store";
import { createFakePrinter } from "./printer";
import { createFakeAudioPlayer, createFakeSpeechSynthesizer } from "./sound-engines";
import { createStorageFaults } from "./storage-faults";
import { createFakeAppLifecycle, createFakeHaptics, createFakeSystemSettings, createFakeWakeLock } from "./system";

/** Returns an AppPlatform for one freshly installed phone. Each fake adds the controls that tests need. */
export function createFakePlatform() {
  const storageFaults = createStorageFaults();
  const fileStore = createFakeFileStore(createTemporaryDirectory(), storageFaults);

  return {
    storageFaults,
    appLifecycle: createFakeAppLifecycle(),
    audioPlayer: createFakeAudioPlayer(fileStore),
    audioRecorder: createFakeAudioRecorder(fileStore),
    bundledAssets: createFakeBundledAssets(),
    cryptoProvider: createFakeCryptoProvider(),
    fileExchange: createFakeFileExchange(),
    fileStore,
    haptics: createFakeHaptics(),
    imageCodec: createFakeImageCodec(fileStore),
    imagePicker: createFakeImagePicker(fileStore),
    keyValueStore: createFakeKeyValueStore(storageFaults),
    printer: createFakePrinter(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    systemSettings: createFakeSystemSettings(),
    wakeLock: createFakeWakeLock(),
  };
}
