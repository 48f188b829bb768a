import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PrintScreen } from "@/components/print/print-screen";
import { StoryNotFoundScreen } from "@/components/story/story-not-found-screen";
import { useStory } from "@/store/stories";

export default function PrintRoute(): ReactNode {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  const story = useStory(storyId);

  return story === undefined ? <StoryNotFoundScreen /> : <PrintScreen story={story} />;
}
