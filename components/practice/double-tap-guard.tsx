import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

export const DOUBLE_TAP_INTERVAL_MS = 400;

interface DoubleTapGuardProps {
  /** Identifies what a press on the children does. */
  actionId: string;
  children: ReactNode;
}

/** Ignores touches briefly after `actionId` changes, so that the second tap of a double tap does not run the new action. */
export function DoubleTapGuard({ actionId, children }: DoubleTapGuardProps): ReactNode {
  const [enabledActionId, setEnabledActionId] = useState(actionId);

  useEffect(() => {
    const timeout = setTimeout(() => setEnabledActionId(actionId), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [actionId]);

  return <View pointerEvents={actionId === enabledActionId ? "auto" : "none"}>{children}</View>;
}
