/** Places the tray's pictures named `pictureNames` in the slots from 1 on. */
export async function placePictures(page, pictureNames) {
  for (const [index, name] of pictureNames.entries()) {
    await page.getByRole("radio", { name }).click();
    await page.getByTestId("order-slot").nth(index).click();
  }
}

/** Returns the names of the pictures in the grid that are not among `storyCaptions`. */
export async function listIntruderNames(page, storyCaptions) {
  const tiles = page.getByRole("checkbox");
  await tiles.first().waitFor();
  const names = await tiles.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  return names.filter((name) => !storyCaptions.includes(name));
}

export async function markPictures(page, pictureNames) {
  for (const name of pictureNames) {
    await page.getByRole("checkbox", { name, exact: true }).click();
  }
}
