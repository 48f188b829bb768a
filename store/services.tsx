import { createContext, type ReactNode, useEffect, useState } from "react";
import type { AppPlatform } from "@/platform/app-platform";
import { type AppServices, createAppServices } from "@/services/app-services";
import { useRequiredContext } from "./use-required-context";

const ServicesContext = createContext<AppServices | null>(null);

interface ServicesProviderProps {
  platform: AppPlatform;
  children: ReactNode;
}

/** Creates the services on `platform` and starts loading the stored data. */
export function ServicesProvider({ platform, children }: ServicesProviderProps): ReactNode {
  const [services] = useState(() => createAppServices(platform));

  useEffect(() => {
    void services.startUp.loadApp();
  }, [services]);

  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, "ServicesProvider");
}

export function usePlatform(): AppPlatform {
  return useServices().platform;
}
