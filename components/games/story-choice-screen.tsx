import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenTitle } from "@/components/ui/screen-title";
import type { ActivityId, EligibilityRule } from "@/domain/games/activity";
import type { Story } from "@/domain/story";
import { useWindowClass } from "@/hooks/use-window-class";
import { useStories } from "@/store/stories";
import { ACTIVITIES } from "./activities";
import { StoryChoiceCard } from "./story-choice-card";

interface StoryChoiceScreenProps {
  activityId: ActivityId;
  eligibilityRule: EligibilityRule;
  onChoose: (story: Story) => void;
  /** The activity's options, usually one Card. */
  children?: ReactNode;
}

export function StoryChoiceScreen({
  activityId,
  eligibilityRule,
  onChoose,
  children,
}: StoryChoiceScreenProps): ReactNode {
  const stories = useStories();
  const { hasSideColumn } = useWindowClass();

  return (
    <Screen header={<ScreenHeader />} footer={hasSideColumn && children}>
      <FlashList
        data={stories}
        keyExtractor={(story) => story.id}
        renderItem={({ item: story }) => (
          <View className="px-4 pb-3">
            <StoryChoiceCard story={story} eligibilityRule={eligibilityRule} onChoose={onChoose} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-4 px-4 pt-1 pb-1.5">
            <ScreenTitle title={ACTIVITIES[activityId].title} />
            {!hasSideColumn && children}
            <AppText role="heading" variant="label" color="muted" className="px-1">
              Choose a story
            </AppText>
          </View>
        }
      />
    </Screen>
  );
}
