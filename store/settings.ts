import type { Settings } from "@/domain/settings";
import { useServices } from "./services";
import { useObservableSelector } from "./use-observable";

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useObservableSelector(useServices().settingsRepository.settings, (settings) => settings[name]);
}
