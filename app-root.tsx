import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import type { AppPlatform } from "@/platform/app-platform";
import { ServicesProvider } from "@/store/services";

const routeContext = require.context("./app");

export function AppRoot({ platform }: { platform: AppPlatform }): ReactNode {
  return (
    <ServicesProvider platform={platform}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
