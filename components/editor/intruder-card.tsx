import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/switch-row";
import { useDraftUpdates } from "@/hooks/editor/use-draft-updates";
import { useDraftItem } from "@/store/draft";

export function IntruderCard({ itemId }: { itemId: string }): ReactNode {
  const isCandidate = useDraftItem(itemId, (item) => item.intruderCandidate);
  const { updateDraftItem } = useDraftUpdates();

  return (
    <Card>
      <SwitchRow
        label="Use as an intruder in games"
        isOn={isCandidate}
        onChange={(intruderCandidate) => updateDraftItem(itemId, { intruderCandidate })}
      />
    </Card>
  );
}
