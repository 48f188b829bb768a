import { router } from "expo-router";
import type { ReactNode } from "react";
import { MessageScreen } from "@/components/ui/message-screen";

export function StoryNotFoundScreen(): ReactNode {
  return (
    <MessageScreen
      icon="story"
      title="This story is not here"
      message="It may have been deleted."
      action={{ label: "Home", icon: "home", onPress: () => router.dismissTo("/") }}
    />
  );
}
