import type { ReactNode } from "react";
import { MessageScreen } from "@/components/ui/message-screen";

/** For a link into the editor that arrives while nothing is being edited. */
export function NoDraftScreen(): ReactNode {
  return (
    <MessageScreen icon="edit" title="There is nothing to edit here" message="Your stories are on the Home screen." />
  );
}
