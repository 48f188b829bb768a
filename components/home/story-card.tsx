import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StoryImage } from "@/components/story/story-image";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import type { Story } from "@/domain/story";
import { formatCount } from "@/utils/format-count";
import { useStoryActions } from "./use-story-actions";

interface StoryCardProps {
  story: Story;
  coverAspectRatio: number;
}

export function StoryCard({ story, coverAspectRatio }: StoryCardProps): ReactNode {
  const openStoryActions = useStoryActions();

  return (
    <Card className="grow" testID="story-card">
      <BasePressable
        label={story.title}
        className="grow"
        onPress={() => router.push({ pathname: "/story/[storyId]", params: { storyId: story.id } })}
        onLongPress={() => openStoryActions(story)}
      >
        <StoryImage
          picture={story.items[0]}
          className="w-full rounded-t-card"
          style={{ aspectRatio: coverAspectRatio }}
        />
        <AppText variant="label" className="px-3 pt-2.5">
          {story.title}
        </AppText>
      </BasePressable>
      <View className="flex-row flex-wrap items-center justify-between pl-3">
        <AppText variant="detail" color="muted">
          {formatCount(story.items.length, "picture")}
        </AppText>
        <Button
          label="More"
          accessibleName={`More: ${story.title}`}
          icon="more"
          variant="plain"
          size="small"
          contentColor="primary"
          className="gap-0 pr-2.5 pl-0"
          onPress={() => openStoryActions(story)}
        />
      </View>
    </Card>
  );
}
