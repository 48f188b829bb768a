import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import type { IconName } from "@/components/ui/icon-glyphs";
import { type Exercise, isLastQuestion } from "@/domain/practice/exercise";

interface StepAction {
  label: string;
  icon: IconName;
  variant?: "destructive";
  onPress: () => void;
}

interface StepButtonProps {
  exercise: Exercise<unknown>;
  /** The button's action until the question is answered. */
  askingAction: StepAction;
  /** While it is set, it is the button's only action. */
  overridingAction?: StepAction;
  onAdvance: () => void;
}

/** An exercise's main action. It stays one control as its action changes, so a screen reader keeps its focus. */
export function StepButton({ exercise, askingAction, overridingAction, onAdvance }: StepButtonProps): ReactNode {
  const advanceLabel = isLastQuestion(exercise) ? "Finish" : "Next";
  const advanceAction: StepAction = { label: advanceLabel, icon: "arrowRight", onPress: onAdvance };
  const action = overridingAction ?? (exercise.status === "asking" ? askingAction : advanceAction);

  return (
    <DoubleTapGuard actionId={action.label}>
      <Button variant="primary" size="main" filtersRepeatedTaps {...action} />
    </DoubleTapGuard>
  );
}
