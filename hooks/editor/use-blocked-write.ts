import type { BlockedWrite } from "@/services/editor/write-retrier";
import { useServices } from "@/store/services";
import { useObservableSelector } from "@/store/use-observable";

/** Returns the oldest write of a photo or a recording that waits for free storage. */
export function useBlockedWrite(): BlockedWrite | null {
  return useObservableSelector(useServices().writeRetrier.blockedWrites, (writes) => writes.at(0) ?? null);
}
