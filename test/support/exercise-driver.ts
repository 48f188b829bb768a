import { screen } from "@testing-library/react-native";
import { pressButtonsSlowly } from "./render-app";

/** Presses "I said it" for each of `pictureCount` pictures, up to the success screen. */
export async function confirmAllAnswers(user, pictureCount) {
  for (let pictureNumber = 1; pictureNumber <= pictureCount; pictureNumber += 1) {
    await pressButtonsSlowly(user, "I said it", pictureNumber === pictureCount ? "Finish" : "Next");
  }
}

export function showsImage(tile, item) {
  return tile.findAllByProps({ recyclingKey: item.imageUri }).length > 0;
}

/** Finds a tile by its image, as the user does when there is no caption. */
export function getTileByImage(item) {
  return screen.getAllByTestId("picture-tile").find((tile) => showsImage(tile, item));
}
