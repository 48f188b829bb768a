import { router } from "expo-router";
import type { ReactNode } from "react";
import { StoryChoiceScreen } from "@/components/games/story-choice-screen";
import { OptionCard } from "@/components/practice/option-card";
import { getListenIneligibilityReason } from "@/domain/practice/eligibility";
import { useExerciseOption } from "@/hooks/practice/use-exercise-option";

const CHOICE_COUNT_OPTIONS = [
  { value: 2, label: "2", description: "Choose from 2 pictures. Easier." },
  { value: 3, label: "3", description: "Choose from 3 pictures." },
  { value: 4, label: "4", description: "Choose from 4 pictures. Harder." },
] as const;

export default function ListenStoryChoiceRoute(): ReactNode {
  const [choiceCount, setChoiceCount] = useExerciseOption("listenChoiceCount");

  return (
    <StoryChoiceScreen
      activityId="listen"
      eligibilityRule={getListenIneligibilityReason}
      onChoose={({ id }) => router.push({ pathname: "/games/listen/[storyId]", params: { storyId: id, choiceCount } })}
    >
      <OptionCard
        title="Pictures"
        options={CHOICE_COUNT_OPTIONS}
        selectedValue={choiceCount}
        onChange={setChoiceCount}
      />
    </StoryChoiceScreen>
  );
}
