import type { ActivityId } from "@/domain/games/activity";
import { formatLocalDate, type OutcomeCounts } from "@/domain/history";
import { useServices } from "@/store/services";
import { ignoreError } from "@/utils/ignore-error";

/** Returns a function that adds counts to today's history entry. A failed write is ignored, so that play continues. */
export function useHistoryRecorder(activityId: ActivityId, storyId: string): (counts: OutcomeCounts) => void {
  const { historyRepository } = useServices();

  return ({ aloneCount, helpedCount }) => {
    if (aloneCount + helpedCount > 0) {
      const date = formatLocalDate(new Date());
      historyRepository.addEntry({ date, storyId, activityId, aloneCount, helpedCount }).catch(ignoreError);
    }
  };
}
