import type { ReactNode } from "react";
import { View } from "react-native";
import { StoryImage } from "@/components/story/story-image";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { Icon } from "@/components/ui/icon";
import type { EligibilityRule } from "@/domain/games/activity";
import type { Story } from "@/domain/story";
import { useEligibility } from "@/hooks/games/use-eligibility";
import { useWindowClass } from "@/hooks/use-window-class";
import { formatCount } from "@/utils/format-count";
import { mergeClassNames } from "@/utils/merge-class-names";

interface StoryChoiceCardProps {
  story: Story;
  eligibilityRule: EligibilityRule;
  onChoose: (story: Story) => void;
}

export function StoryChoiceCard({ story, eligibilityRule, onChoose }: StoryChoiceCardProps): ReactNode {
  const { ineligibilityReason } = useEligibility(story, eligibilityRule);
  const { isNarrow, isTablet } = useWindowClass();
  const isEligible = ineligibilityReason === null;
  const description = ineligibilityReason ?? formatCount(story.items.length, "picture");

  return (
    <BasePressable
      label={story.title}
      accessibilityHint={description}
      disabled={!isEligible}
      onPress={() => onChoose(story)}
      className={mergeClassNames(
        "flex-row items-center gap-3 rounded-card border-continuous p-2.5",
        isEligible ? "bg-card shadow-card" : "bg-surface",
      )}
    >
      <StoryImage
        picture={story.items[0]}
        className={mergeClassNames(
          "h-21 w-28 rounded-tile",
          isNarrow && "size-20",
          isTablet && "h-33 w-44",
          !isEligible && "opacity-50",
        )}
      />
      <View className="flex-1 gap-0.5">
        <AppText variant={isNarrow ? "label" : "subheading"} color={isEligible ? "foreground" : "muted"}>
          {story.title}
        </AppText>
        <AppText variant="detail" color="muted">
          {description}
        </AppText>
      </View>
      {isEligible ? <Icon name="chevronRight" /> : <Icon name="blocked" color="muted" />}
    </BasePressable>
  );
}
