import { act, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { SHEET_ANIMATION_DURATION_MS } from "@/components/ui/action-sheet";
import { DOUBLE_TAP_INTERVAL_MS } from "@/components/ui/double-tap-guard";
import { ServicesProvider } from "@/store/services";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { launchServices, storeStory } from "./storage";

/** Advances the fake timers, and runs the promises and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(platform, url) {
  const wrapper = ({ children }) => <ServicesProvider platform={platform}>{children}</ServicesProvider>;
  renderRouter("./app", { initialUrl: url, wrapper });
  await advanceTime();
  // app/+native-intent.ts opens Home for every launch link that is not a file.
  if (url !== "/" && url.startsWith("/")) {
    act(() => router.push(url));
    await advanceTime();
  }
}

/**
 * Launches the whole app on a fake platform, under fake timers, and waits for its first screen.
 * `stories` (from buildStory) and `settings` are stored before the launch.
 */
export async function renderApp({ platform = createFakePlatform(), stories = [], settings = null, url = "/" } = {}) {
  if (stories.length > 0 || settings !== null) {
    const services = await launchServices(platform);
    for (const story of stories) {
      await storeStory(platform, services, story);
    }
    await services.settingsRepository.updateSettings(settings ?? {});
  }
  await launchApp(platform, url);

  return {
    platform,
    user: userEvent.setup(),
    async restartApp() {
      screen.unmount();
      await launchApp(platform, "/");
    },
  };
}

export function getButton(name) {
  return screen.getByRole("button", { name });
}

function isInOverlay(element) {
  return element !== null && (element.props.role === "dialog" || isInOverlay(element.parent));
}

/** Presses each button in turn. Around a button of a dialog or sheet, it waits while the app ignores touches. */
export async function pressButtons(user, ...names) {
  for (const name of names) {
    const button = await screen.findByRole("button", { name });
    if (isInOverlay(button)) {
      await advanceTime(DOUBLE_TAP_INTERVAL_MS);
      await user.press(button);
      await advanceTime(SHEET_ANIMATION_DURATION_MS);
      await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    } else {
      await user.press(button);
      await advanceTime();
    }
  }
}

/** Like pressButtons, with enough time around each press that it is not part of a double tap. */
export async function pressButtonsSlowly(user, ...names) {
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  for (const name of names) {
    await pressButtons(user, name);
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  }
}
