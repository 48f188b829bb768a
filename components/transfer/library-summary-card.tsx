import type { ReactNode } from "react";
import { View } from "react-native";
import { StoryImage } from "@/components/story/story-image";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import type { Story } from "@/domain/story";
import { describeItems, formatStoryCount } from "./transfer-text";

const MAX_COVER_COUNT = 4;

/** What a backup made now would hold. */
export function LibrarySummaryCard({ userStories }: { userStories: readonly Story[] }): ReactNode {
  if (userStories.length === 0) {
    return (
      <Notice
        icon="story"
        tone="primary"
        title="Nothing to back up yet"
        message="Make a story first. The ready-made stories need no backup."
      />
    );
  }

  return (
    <Card className="gap-3 p-3.5">
      <View>
        <AppText variant="subheading">{`${formatStoryCount(userStories.length)} and your settings`}</AppText>
        <AppText variant="detail" color="muted">
          {describeItems(userStories.flatMap((story) => story.items))}
        </AppText>
      </View>
      <View className="-mx-1 flex-row">
        {userStories.slice(0, MAX_COVER_COUNT).map(({ id, items }) => (
          <View key={id} className="w-1/4 px-1">
            <StoryImage picture={items[0]} className="aspect-square w-full rounded-tile border border-border" />
          </View>
        ))}
      </View>
    </Card>
  );
}
