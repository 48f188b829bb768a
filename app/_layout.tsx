import "@/globals.css";
import { type ErrorBoundaryProps, Stack } from "expo-router";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { AppProviders } from "@/components/shell/app-providers";
import { RecoveryScreen } from "@/components/shell/recovery-screen";

/** Keeps Home below any screen that a file opens, so that Back always has a target. */
export const unstable_settings = { anchor: "index" };

export default function RootLayout(): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <AppProviders>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? "none" : "default",
          // By default, iOS 26 leaves the screen when a finger slips to the right anywhere on it.
          fullScreenGestureEnabled: false,
        }}
      />
    </AppProviders>
  );
}

/** Replaces RootLayout after a render error in any screen. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppProviders>
      <RecoveryScreen onRecover={retry} />
    </AppProviders>
  );
}
