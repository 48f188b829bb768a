import { screen } from "@testing-library/react-native";
import { advanceTime } from "@/test/support/render-app";
import { launchServices } from "@/test/support/storage";

export function getOption(name) {
  return screen.getByRole("radio", { name });
}

export async function chooseOptions(user, ...names) {
  for (const name of names) {
    await user.press(getOption(name));
    await advanceTime();
  }
}

export async function toggleSwitch(user, name) {
  await user.press(screen.getByRole("switch", { name }));
  await advanceTime();
}

/** Returns the settings that the next launch would read. */
export async function readStoredSettings(platform) {
  return (await launchServices(platform)).settingsRepository.settings.getValue();
}
