import type { ReactNode } from "react";
import { EmptyHistory } from "@/components/history/empty-history";
import { HistoryList } from "@/components/history/history-list";
import { useSupporterConfirmation } from "@/components/story/use-supporter-confirmation";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useHistory } from "@/hooks/games/use-history";

export default function HistoryRoute(): ReactNode {
  const { groups, isLoading, isUnreadable, clearHistory } = useHistory();
  const confirmSupporterAction = useSupporterConfirmation();
  const hasEntries = groups.length > 0;

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await confirmSupporterAction({
      icon: "delete",
      title: "Clear the history?",
      message: "Your stories stay as they are.",
      confirmLabel: "Clear history",
      cancelLabel: "Keep it",
      cancelIcon: "check",
      isDestructive: true,
    });
    if (isConfirmed) {
      await clearHistory();
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader>
          {hasEntries && <Button label="Clear" icon="delete" size="pill" onPress={confirmClearing} />}
        </ScreenHeader>
      }
    >
      {hasEntries ? (
        <HistoryList groups={groups} />
      ) : (
        <EmptyHistory isLoading={isLoading} isUnreadable={isUnreadable} />
      )}
    </Screen>
  );
}
