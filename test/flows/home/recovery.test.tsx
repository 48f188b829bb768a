import { screen } from "@testing-library/react-native";
import * as caption from "@/domain/caption";
import { getButton, pressButtons, renderApp } from "@/test/support/render-app";
import { buildStory } from "@/test/support/stories";

test("offers a way Home after a render error", async () => {
  const { user } = await renderApp();
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(caption, "splitAtTargetWord").mockImplementation(() => {
    throw new Error("Injected render error");
  });

  await pressButtons(user, "Making jam");
  await screen.findByText("Something went wrong");
  await pressButtons(user, "Home");

  expect(getButton("New story")).toBeOnTheScreen();
});

test("gives the user's pictures back after a reset of the key-value store", async () => {
  const { user, platform, restartApp } = await renderApp({ stories: [buildStory({ itemCount: 5 })] });
  platform.keyValueStore.values.clear();
  await restartApp();

  await pressButtons(user, "Add to my stories");

  expect(getButton("Found pictures")).toBeOnTheScreen();
  expect(screen.getByText("5 pictures")).toBeOnTheScreen();
});
