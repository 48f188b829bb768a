import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StoryNotFoundScreen } from "@/components/story/story-not-found-screen";
import { StoryViewer } from "@/components/viewer/story-viewer";
import { useStory } from "@/store/stories";

export default function StoryRoute(): ReactNode {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  const story = useStory(storyId);

  if (story === undefined) {
    return <StoryNotFoundScreen />;
  }
  return (
    <>
      {/* The iOS back gesture would turn a swipe to the previous picture into leaving the story. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <StoryViewer story={story} />
    </>
  );
}
