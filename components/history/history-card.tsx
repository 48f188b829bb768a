import type { ReactNode } from "react";
import { View } from "react-native";
import { StoryImage } from "@/components/story/story-image";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { HistoryGroup } from "@/domain/history";
import { HistoryEntryRow } from "./history-entry-row";

export function HistoryCard({ group: { story, entries } }: { group: HistoryGroup }): ReactNode {
  return (
    <Card className="px-3.5 pb-1">
      <View className="flex-row items-center gap-3 py-3">
        <StoryImage picture={story.items[0]} className="size-11 rounded-xl" />
        <AppText variant="subheading" className="flex-1">
          {story.title}
        </AppText>
      </View>
      {entries.map((entry) => (
        <HistoryEntryRow key={entry.activityId} entry={entry} />
      ))}
    </Card>
  );
}
