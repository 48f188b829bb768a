import type { ReactNode } from "react";
import { RecordingMeter } from "@/components/recording/recording-meter";
import { Card } from "@/components/ui/card";
import { useWindowClass } from "@/hooks/use-window-class";
import { mergeClassNames } from "@/utils/merge-class-names";

/** Replaces TellSoundButtons while an attempt is recorded, at the same height. */
export function AttemptMeter(): ReactNode {
  const { isNarrow } = useWindowClass();

  return (
    <Card className={mergeClassNames("justify-center px-3.5", isNarrow ? "min-h-16" : "min-h-18")}>
      <RecordingMeter />
    </Card>
  );
}
