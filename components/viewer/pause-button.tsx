import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";

interface PauseButtonProps {
  isPaused: boolean;
  isDisabled: boolean;
  /** False makes it one column of a ButtonRow. */
  hasOwnRow: boolean;
  onPausedChange: (isPaused: boolean) => void;
}

export function PauseButton({ isPaused, isDisabled, hasOwnRow, onPausedChange }: PauseButtonProps): ReactNode {
  const label = isPaused ? "Resume" : "Pause";

  return (
    <DoubleTapGuard actionId={label} className={hasOwnRow ? undefined : "flex-1"}>
      <Button
        label={label}
        icon={isPaused ? "play" : "pause"}
        variant="tinted"
        size={hasOwnRow ? "large" : "stacked"}
        className="grow"
        disabled={isDisabled}
        filtersRepeatedTaps
        onPress={() => onPausedChange(!isPaused)}
      />
    </DoubleTapGuard>
  );
}
