import { useEffect, useState } from "react";
import { groupHistoryEntries, type HistoryGroup } from "@/domain/history";
import type { StoredHistory } from "@/services/history-repository";
import { useServices } from "@/store/services";
import { useStories } from "@/store/stories";
import { useErrorToast } from "@/hooks/use-error-toast";

interface History {
  isLoading: boolean;
  isUnreadable: boolean;
  groups: HistoryGroup[];
  clearHistory(): Promise<void>;
}

export function useHistory(): History {
  const { historyRepository } = useServices();
  const runWithErrorToast = useErrorToast();
  const stories = useStories();
  const [storedHistory, setStoredHistory] = useState<StoredHistory | null>(null);

  useEffect(() => {
    historyRepository.readHistory().then(setStoredHistory, () => setStoredHistory({ entries: [], isUnreadable: true }));
  }, [historyRepository]);

  async function clearHistory(): Promise<void> {
    if (await runWithErrorToast("The history was not cleared.", historyRepository.clearHistory)) {
      setStoredHistory({ entries: [], isUnreadable: false });
    }
  }

  return {
    isLoading: storedHistory === null,
    isUnreadable: storedHistory?.isUnreadable ?? false,
    groups: groupHistoryEntries(storedHistory?.entries ?? [], stories),
    clearHistory,
  };
}
