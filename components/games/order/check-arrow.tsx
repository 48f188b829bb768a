import type { ReactNode } from "react";
import { Icon } from "@/components/ui/icon";
import { useWindowClass } from "@/hooks/use-window-class";

/** Points towards Check, for a user who cannot read the prompt. */
export function CheckArrow(): ReactNode {
  const { hasSideColumn } = useWindowClass();

  return <Icon name={hasSideColumn ? "arrowLeft" : "arrowDown"} color="primary" />;
}
