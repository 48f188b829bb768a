import { router } from "expo-router";
import type { ReactNode } from "react";
import { MessageScreen } from "@/components/ui/message-screen";

export function IneligibleStoryScreen({ reason }: { reason: string }): ReactNode {
  return (
    <MessageScreen
      icon="story"
      tone="warning"
      title="Choose another story"
      message={reason}
      action={{ label: "Back", icon: "arrowLeft", onPress: router.back }}
    />
  );
}
