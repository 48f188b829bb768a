import type { ReactNode } from "react";
import { MessageScreen } from "@/components/ui/message-screen";

export function StoryNotFoundScreen(): ReactNode {
  return <MessageScreen icon="story" title="This story is not here" message="It may have been deleted." />;
}
