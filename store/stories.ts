import type { Story } from "@/domain/story";
import { useServices } from "./services";
import { useObservable, useObservableSelector } from "./use-observable";

export function useStories(): readonly Story[] {
  return useObservable(useServices().storyRepository.stories);
}

export function useStory(storyId: string): Story | undefined {
  const { stories } = useServices().storyRepository;
  return useObservableSelector(stories, (allStories) => allStories.find((story) => story.id === storyId));
}
