import type { ReactNode } from "react";
import { MessageScreen } from "@/components/ui/message-screen";

export function RecoveryScreen({ onRecover }: { onRecover: () => Promise<void> }): ReactNode {
  return (
    <MessageScreen
      icon="warning"
      tone="warning"
      title="Something went wrong"
      message="Your stories are safe."
      action={{ label: "Home", icon: "home", onPress: onRecover }}
    />
  );
}
