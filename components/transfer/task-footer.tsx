import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { TaskProgressCard, type TaskProgressCardProps } from "./task-progress-card";

interface TaskFooterProps extends TaskProgressCardProps {
  onCancel: () => void;
}

/** The progress card takes the position of the button that started the task, so a double tap never cancels it. */
export function TaskFooter({ onCancel, ...progressProps }: TaskFooterProps): ReactNode {
  return (
    <>
      <Button label="Cancel" icon="close" size="pill" className="self-center" onPress={onCancel} />
      <TaskProgressCard {...progressProps} />
    </>
  );
}
