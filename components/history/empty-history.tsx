import type { ReactNode } from "react";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { ScreenTitle } from "@/components/ui/screen-title";
import { Spinner } from "@/components/ui/spinner";
import { StatusMessage, type StatusMessageProps } from "@/components/ui/status-message";

const EMPTY_STATUS: StatusMessageProps = {
  icon: "history",
  title: "Nothing here yet",
  message: "Play a game or practise. What you do shows here, day by day.",
};
const UNREADABLE_STATUS: StatusMessageProps = {
  icon: "warning",
  tone: "warning",
  title: "The history cannot be read",
  message: "Your stories are not affected. You can still play and practise.",
};

export function EmptyHistory({ isLoading, isUnreadable }: { isLoading: boolean; isUnreadable: boolean }): ReactNode {
  const status = isUnreadable ? UNREADABLE_STATUS : EMPTY_STATUS;

  return (
    <ScreenScrollView>
      <ScreenTitle title="History" />
      {isLoading ? <Spinner label="Getting the history" /> : <StatusMessage {...status} />}
    </ScreenScrollView>
  );
}
