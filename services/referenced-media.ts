import { listMediaUris } from "@/domain/story";
import type { DraftRepository } from "./draft-repository";
import type { StoryRepository } from "./story-repository";

interface Repositories {
  storyRepository: StoryRepository;
  draftRepository: DraftRepository;
}

/** Returns the media URIs of every readable story and of the draft. */
export function getReferencedMediaUris({ storyRepository, draftRepository }: Repositories): Set<string> {
  const storyMediaUris = storyRepository.stories.getValue().flatMap((story) => listMediaUris(story.items));
  return new Set([...storyMediaUris, ...draftRepository.listReferencedMediaUris()]);
}
