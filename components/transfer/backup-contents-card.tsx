import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { StagedStory } from "@/services/archive/staged-content";
import { formatCount } from "@/utils/format-count";
import { ThumbnailGrid } from "./thumbnail-grid";
import { formatStoryCount } from "./transfer-text";

/** Fills whole rows of 2, 3 and 4 columns. */
const MAX_COVER_COUNT = 12;

interface BackupContentsCardProps {
  /** The new and the changed stories. */
  addedStories: readonly StagedStory[];
  duplicateCount: number;
}

export function BackupContentsCard({ addedStories, duplicateCount }: BackupContentsCardProps): ReactNode {
  const changedCount = addedStories.filter((story) => story.status === "changed").length;
  const covers = addedStories.slice(0, MAX_COVER_COUNT).map(({ title, items }) => ({ ...items[0], caption: title }));

  return (
    <Card className="gap-3 p-3.5">
      <View>
        <AppText variant="subheading">{`${formatStoryCount(addedStories.length)} to add`}</AppText>
        {changedCount > 0 && (
          <AppText variant="detail" color="muted">
            {`${formatCount(changedCount, "differs", "differ")} from yours. Both are kept.`}
          </AppText>
        )}
        {duplicateCount > 0 && (
          <AppText variant="detail" color="muted">
            {`${formatCount(duplicateCount, "more is", "more are")} already here.`}
          </AppText>
        )}
      </View>
      <ThumbnailGrid items={covers} isNumbered={false} />
      {addedStories.length > covers.length && (
        <AppText variant="label" color="muted">{`And ${addedStories.length - covers.length} more`}</AppText>
      )}
    </Card>
  );
}
