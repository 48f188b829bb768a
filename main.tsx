import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { AppRoot } from "@/app-root";
import { enterPlaybackMode } from "@/platform/expo/audio-mode";
import { devicePlatform } from "@/platform/expo/device-platform";

// AppProviders hides the splash screen once the fonts and the stored data are loaded.
void preventAutoHideAsync();
void enterPlaybackMode();

registerRootComponent(() => <AppRoot platform={devicePlatform} />);
