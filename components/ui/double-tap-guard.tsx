import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

export const DOUBLE_TAP_INTERVAL_MS = 400;

interface DoubleTapGuardProps {
  /** Identifies what a press on the children does. */
  actionId: string;
  /** Set it for children that appear under the finger. */
  guardsOnMount?: boolean;
  className?: string;
  children: ReactNode;
}

/** Ignores touches briefly after `actionId` changes, so that a double tap does not also run the new action. */
export function DoubleTapGuard({
  actionId,
  guardsOnMount = false,
  className,
  children,
}: DoubleTapGuardProps): ReactNode {
  const [enabledActionId, setEnabledActionId] = useState(guardsOnMount ? null : actionId);

  useEffect(() => {
    const timeout = setTimeout(() => setEnabledActionId(actionId), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [actionId]);

  return (
    <View collapsable={false} className={className} pointerEvents={actionId === enabledActionId ? "auto" : "none"}>
      {children}
    </View>
  );
}
