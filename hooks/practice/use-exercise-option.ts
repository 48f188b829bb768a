import { useState } from "react";
import type { Settings } from "@/domain/settings";
import { useServices } from "@/store/services";
import { useSetting } from "@/store/settings";
import { ignoreError } from "@/utils/ignore-error";

/** An exercise's option, remembered for the next visit. The supporter lock prevents only the remembering. */
export function useExerciseOption<Name extends "listenChoiceCount" | "tellLevel">(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settingsRepository } = useServices();
  const isLocked = useSetting("supporterCode") !== null;
  const [value, setValue] = useState(useSetting(name));

  function changeValue(newValue: Settings[Name]): void {
    setValue(newValue);
    if (!isLocked) {
      settingsRepository.updateSettings({ [name]: newValue }).catch(ignoreError);
    }
  }

  return [value, changeValue];
}
