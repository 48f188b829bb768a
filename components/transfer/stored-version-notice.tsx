import dayjs from "dayjs";
import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { useStory } from "@/store/stories";
import { describeItems } from "./transfer-text";

interface StoredVersionNoticeProps {
  storyId: string;
  isBeingEdited: boolean;
}

/** Describes the story that Replace would overwrite. */
export function StoredVersionNotice({ storyId, isBeingEdited }: StoredVersionNoticeProps): ReactNode {
  const story = useStory(storyId);

  if (story === undefined) {
    return null;
  }
  if (isBeingEdited) {
    return (
      <Notice
        icon="edit"
        title="Yours has unsaved changes"
        message="To replace it, save or discard them, then open this file again."
      />
    );
  }
  return (
    <Notice
      icon="story"
      tone="primary"
      title={`Yours: ${story.title}`}
      message={`${describeItems(story.items)}\nSaved ${dayjs(story.updatedAt).format("D MMMM YYYY")}`}
    />
  );
}
