import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { Haptics } from "@/platform/haptics";
import { ignoreError } from "@/utils/ignore-error";

export const haptics: Haptics = {
  playLightImpact() {
    impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError);
  },
};
