import type { ReactNode } from "react";
import type { IconName } from "@/components/ui/icon-glyphs";
import { ProgressCard } from "@/components/ui/progress-card";
import { Spinner } from "@/components/ui/spinner";
import type { TaskRunner } from "@/services/archive/task-runner";
import { useObservable } from "@/store/use-observable";

export interface TaskProgressCardProps {
  icon: IconName;
  label: string;
  runner: Pick<TaskRunner<unknown>, "progress">;
}

export function TaskProgressCard({ icon, label, runner }: TaskProgressCardProps): ReactNode {
  const progress = useObservable(runner.progress);

  return progress === null ? <Spinner label={label} /> : <ProgressCard icon={icon} label={label} {...progress} />;
}
