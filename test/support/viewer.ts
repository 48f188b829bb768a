import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { advanceTime, renderApp } from "./render-app";
import { buildStory } from "./stories";

/** Opens a story in the viewer. `storyOptions` go to buildStory. */
export async function renderViewer({ settings = null, ...storyOptions } = {}) {
  const story = buildStory(storyOptions);
  return { story, ...(await renderApp({ stories: [story], settings, url: `/story/${story.id}` })) };
}

/** Returns the text beside the position dots, such as "2 of 3". */
export function getPositionText() {
  return screen.getByText(/^\d+ of \d+$/).props.children;
}

export async function swipePage(translationX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId("page-swipe"), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await advanceTime(50);
}

/** Ends the sound of the fake audio player or speech synthesizer. */
export async function finishSound(soundEngine, event = "finished") {
  await act(async () => soundEngine.finishSound(event));
}
