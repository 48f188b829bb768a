import { fireEvent, screen, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { parseImageBytes } from "@/test/fakes/image-codec";
import { choosePicture } from "@/test/support/editor";
import { advanceTime, getButton, pressButtons, pressButtonsSlowly, renderApp } from "@/test/support/render-app";
import { getPositionText, renderViewer, swipePage } from "@/test/support/viewer";

function getImage(pictureName) {
  return within(getButton(pictureName)).UNSAFE_getByType(Image);
}

function reportMissingPicture(pictureName) {
  fireEvent(getImage(pictureName), "error");
}

describe("paging", () => {
  test("exposes only the current picture and its caption", async () => {
    const { user } = await renderViewer();

    await pressButtons(user, "Next");

    expect(screen.getByRole("button", { name: /^Picture/ })).toHaveAccessibleName("Picture 2");
    expect(screen.getByText(/^Step/)).toHaveTextContent("Step 2");
  });

  test("goes back one picture with Previous", async () => {
    const { user } = await renderViewer();

    await pressButtons(user, "Next", "Next", "Previous");

    expect(getPositionText()).toBe("2 of 3");
  });

  test("disables Previous on the first picture", async () => {
    await renderViewer();

    expect(getButton("Previous")).toBeDisabled();
  });

  test("goes forward with a swipe to the left and back with a swipe to the right", async () => {
    await renderViewer({ itemCount: 20 });

    await swipePage(-200);
    expect(getPositionText()).toBe("2 of 20");

    await swipePage(200);
    expect(getPositionText()).toBe("1 of 20");
  });

  test("stays in the story when the second tap of a double tap on Next hits Finish", async () => {
    const { user } = await renderViewer({ itemCount: 2 });

    await pressButtons(user, "Next");
    await advanceTime(400);
    await user.press(getButton("Finish"));

    expect(getPositionText()).toBe("2 of 2");
  });
});

describe("field report: repeated presses repeat an action", () => {
  test.each([
    ["short", "2 of 5"],
    ["long", "2 of 5"],
    ["off", "4 of 5"],
  ])("with the filter %s, three taps on Next in 400 ms show picture %s", async (repeatedTapFilter, expectedText) => {
    const { user } = await renderViewer({ itemCount: 5, settings: { repeatedTapFilter } });

    // A simulated press lasts 130 ms.
    await pressButtons(user, "Next", "Next", "Next");

    expect(getPositionText()).toBe(expectedText);
  });

  test("accepts the next tap after the filter's interval", async () => {
    const { user } = await renderViewer({ settings: { repeatedTapFilter: "short" } });

    await pressButtons(user, "Next");
    await advanceTime(600);
    await pressButtons(user, "Next");

    expect(getPositionText()).toBe("3 of 3");
  });
});

describe("Show all", () => {
  test("lists the whole sequence in order", async () => {
    const { user } = await renderViewer();

    await pressButtons(user, "Show all");

    expect(screen.getAllByText(/^Step/).map((text) => text.props.children)).toEqual(["Step 1", "Step 2", "Step 3"]);
  });

  test("marks the current picture", async () => {
    const { user } = await renderViewer();

    await pressButtons(user, "Next", "Show all");

    expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName("Picture 2: Step 2");
  });

  test("returns to the picture that was tapped last", async () => {
    const { user } = await renderViewer();

    await pressButtonsSlowly(user, "Show all", "Picture 3: Step 3", "Show one");

    expect(getPositionText()).toBe("3 of 3");
  });

  test("stays open after a double tap", async () => {
    const { user } = await renderViewer();

    await pressButtons(user, "Show all");
    await user.press(getButton("Show one"));

    expect(getButton("Picture 3: Step 3")).toBeOnTheScreen();
  });
});

describe("a missing picture", () => {
  test("is replaced through the editor", async () => {
    const { user, platform, story, restartApp } = await renderViewer();
    await platform.fileStore.deleteFile(platform.fileStore.documentDirectoryUri + story.items[0].imageUri);
    platform.imagePicker.galleryPhotos = [{ name: "replacement" }];
    reportMissingPicture("Picture 1");

    await pressButtons(user, "Picture missing – replace", "Edit");
    await choosePicture(user, "Replace picture 1", "Gallery");
    await pressButtons(user, "Save");
    await restartApp();
    await pressButtons(user, story.title);

    const shownBytes = await platform.fileStore.readFile(getImage("Picture 1").props.source.uri);
    expect(parseImageBytes(shownBytes).name).toBe("replacement");
  });

  test("still plays its sound", async () => {
    const { user, platform } = await renderViewer();
    reportMissingPicture("Picture 1");

    await pressButtons(user, "Picture 1");

    expect(platform.speechSynthesizer.listSpokenTexts()).toEqual(["Step 1"]);
  });

  test("offers no replacement in a built-in story", async () => {
    const { user } = await renderApp();
    await pressButtons(user, "Making jam");

    reportMissingPicture("Picture 1");

    expect(screen.getByText("Picture missing")).toBeOnTheScreen();
    expect(screen.queryByText("Picture missing – replace")).not.toBeOnTheScreen();
  });
});

test("uses the chosen frame colour, text colour and font size", async () => {
  await renderViewer({ settings: { frameColor: "#C62828", textColor: "#12295C", fontSize: "XL" } });

  expect(screen.getByTestId("picture-frame")).toHaveStyle({ backgroundColor: "#C62828" });
  expect(screen.getByText("Step 1")).toHaveStyle({ color: "#12295C", fontSize: 42 });
});

test("says that a deleted story is not here", async () => {
  await renderApp({ url: "/story/deleted" });

  expect(screen.getByText("This story is not here")).toBeOnTheScreen();
});
