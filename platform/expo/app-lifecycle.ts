import { AppState } from "react-native";
import type { AppLifecycle } from "@/platform/app-lifecycle";

export const appLifecycle: AppLifecycle = {
  addListener(listener) {
    const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
    return () => subscription.remove();
  },
};
