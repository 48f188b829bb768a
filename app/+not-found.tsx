import type { ReactNode } from "react";
import { MessageScreen } from "@/components/ui/message-screen";

export default function NotFoundRoute(): ReactNode {
  return (
    <MessageScreen
      icon="help"
      title="This link does not open anything"
      message="Your stories are on the Home screen."
    />
  );
}
