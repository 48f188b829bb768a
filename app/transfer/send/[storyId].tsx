import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StoryNotFoundScreen } from "@/components/story/story-not-found-screen";
import { SendScreen } from "@/components/transfer/send-screen";
import { useStory } from "@/store/stories";

export default function SendRoute(): ReactNode {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  const story = useStory(storyId);

  return story === undefined ? <StoryNotFoundScreen /> : <SendScreen story={story} />;
}
