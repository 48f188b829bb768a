import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { WakeLock } from "@/platform/wake-lock";
import { ignoreError } from "@/utils/ignore-error";

let nextLockId = 0;

export const wakeLock: WakeLock = {
  acquireLock() {
    const tag = `wake-lock-${nextLockId++}`;
    // Android rejects both calls while the app has no activity.
    activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => {
      deactivateKeepAwake(tag).catch(ignoreError);
    };
  },
};
