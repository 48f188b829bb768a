import { Linking } from "react-native";
import type { SystemSettings } from "@/platform/system-settings";

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
