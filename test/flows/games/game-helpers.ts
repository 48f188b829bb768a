import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { pressButtons, renderApp } from "@/test/support/render-app";
import { launchServices } from "@/test/support/storage";

/** Launches the app with `appOptions`, and starts the game `gameTitle` with the story `storyTitle`. */
export async function startGame(gameTitle, storyTitle, appOptions = {}) {
  const app = await renderApp(appOptions);
  await pressButtons(app.user, "Games", gameTitle, storyTitle);
  return app;
}

function getAccessibleName(element) {
  return element.props.accessibilityLabel;
}

/** Lists the pictures of the tray or the grid, in display order. */
export function listTileNames() {
  return screen.queryAllByTestId("picture-tile").map(getAccessibleName);
}

export function listSlotNames() {
  return screen.getAllByTestId("order-slot").map(getAccessibleName);
}

/** Places the tray's pictures named `pictureNames` in the slots from 1 on. */
export async function placePictures(user, pictureNames) {
  for (const [index, name] of pictureNames.entries()) {
    await user.press(screen.getByRole("radio", { name }));
    await user.press(screen.getAllByTestId("order-slot")[index]);
  }
}

export async function markPictures(user, pictureNames) {
  for (const name of pictureNames) {
    await user.press(screen.getByRole("checkbox", { name }));
  }
}

export function getLastAnnouncement() {
  return AccessibilityInfo.announceForAccessibility.mock.lastCall[0];
}

export async function readHistoryEntries(platform) {
  const { historyRepository } = await launchServices(platform);
  return (await historyRepository.readHistory()).entries;
}
