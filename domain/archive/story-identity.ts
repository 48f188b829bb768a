import { createCopyTitle, type ItemContent, type Story } from "@/domain/story";

const COPY_ID_SEPARATOR = "~";

/** The fields by which an incoming story is compared with a stored one. */
export interface ComparableStory extends Pick<Story, "id" | "title"> {
  items: readonly Pick<ItemContent, "caption" | "targetWord" | "intruderCandidate">[];
}

/** A copy of a copy has the same prefix, so ids never outgrow the length that an archive allows. */
function getCopyIdPrefix(storyId: string): string {
  return storyId.split(COPY_ID_SEPARATOR)[0] + COPY_ID_SEPARATOR;
}

/** The id of a second copy starts with the original's id, so that the same file is recognised when it comes again. */
export function createCopyId(storyId: string, uuid: string): string {
  return getCopyIdPrefix(storyId) + uuid.slice(0, 8);
}

/** Whether `story` is `incomingStory`, or a copy that an import made of it, with equal text, flags and order. */
export function hasEqualText(story: Story, incomingStory: ComparableStory): boolean {
  const { id, title, items } = incomingStory;
  const isOriginal = story.id === id && story.title === title;
  const isCopy = story.id.startsWith(getCopyIdPrefix(id)) && [title, createCopyTitle(title)].includes(story.title);
  return (
    (isOriginal || isCopy) &&
    story.items.length === items.length &&
    story.items.every(
      (item, index) =>
        item.caption === items[index].caption &&
        item.targetWord === items[index].targetWord &&
        item.intruderCandidate === items[index].intruderCandidate,
    )
  );
}
