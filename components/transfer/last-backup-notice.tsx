import dayjs from "dayjs";
import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import type { Story } from "@/domain/story";
import { formatCount } from "@/utils/format-count";

interface LastBackupNoticeProps {
  /** An ISO time, or null when no backup was made. */
  lastBackupTime: string | null;
  userStories: readonly Story[];
}

/** It says "made", not "saved": the share sheet does not report what became of the file. */
export function LastBackupNotice({ lastBackupTime, userStories }: LastBackupNoticeProps): ReactNode {
  if (lastBackupTime === null) {
    return <Notice icon="calendar" title="No backup yet" message="If this phone is lost, your stories may be too." />;
  }

  const changedCount = userStories.filter((story) => story.updatedAt > lastBackupTime).length;
  const dateText = dayjs(lastBackupTime).format("D MMMM YYYY [at] HH:mm");
  const changeText = `${formatCount(changedCount, "story is", "stories are")} new or changed since.`;
  return (
    <Notice
      icon="calendar"
      tone={changedCount === 0 ? "primary" : "warning"}
      title="Last backup file made"
      message={changedCount === 0 ? dateText : `${dateText}\n${changeText}`}
    />
  );
}
