import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StoryImage } from "@/components/story/story-image";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import type { Story } from "@/domain/story";
import { useToast } from "@/store/toast";
import { formatCount } from "@/utils/format-count";
import { useStoryActions } from "./use-story-actions";

interface StoryCardProps {
  story: Story;
  coverAspectRatio: number;
}

export function StoryCard({ story, coverAspectRatio }: StoryCardProps): ReactNode {
  const openStoryActions = useStoryActions();
  const { dismissToast } = useToast();

  function openStory(): void {
    // A message that was shown on Home must not take space from the picture.
    dismissToast();
    router.push({ pathname: "/story/[storyId]", params: { storyId: story.id } });
  }

  return (
    <Card className="grow" testID="story-card">
      <BasePressable
        label={story.title}
        className="grow"
        onPress={openStory}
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
      <View className="flex-row items-center justify-between pl-3">
        <AppText variant="detail" color="muted" className="shrink">
          {formatCount(story.items.length, "picture")}
        </AppText>
        <BasePressable
          label={`More: ${story.title}`}
          className="min-h-12 flex-row items-center pr-2.5"
          onPress={() => openStoryActions(story)}
        >
          <Icon name="more" size={20} color="primary" />
          <AppText variant="smallLabel" color="primary">
            More
          </AppText>
        </BasePressable>
      </View>
    </Card>
  );
}
