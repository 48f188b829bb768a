import { router } from "expo-router";
import type { ReactNode } from "react";
import { StoryChoiceScreen } from "@/components/games/story-choice-screen";
import { OptionCard } from "@/components/practice/option-card";
import { TELL_ELIGIBILITY_RULES } from "@/domain/practice/eligibility";
import { useExerciseOption } from "@/hooks/practice/use-exercise-option";

const LEVEL_OPTIONS = [
  { value: "sentence", label: "Repeat", description: "Listen and repeat." },
  { value: "word", label: "Word", description: "See 1 word. Say more." },
  { value: "picture", label: "Picture", description: "See only the picture." },
] as const;

export default function TellStoryChoiceRoute(): ReactNode {
  const [level, setLevel] = useExerciseOption("tellLevel");

  return (
    <StoryChoiceScreen
      activityId="tell"
      eligibilityRule={TELL_ELIGIBILITY_RULES[level]}
      onChoose={({ id }) => router.push({ pathname: "/games/tell/[storyId]", params: { storyId: id, level } })}
    >
      <OptionCard title="Level" options={LEVEL_OPTIONS} selectedValue={level} onChange={setLevel} />
    </StoryChoiceScreen>
  );
}
