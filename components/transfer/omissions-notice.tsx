import type { ReactNode } from "react";
import { InfoRow } from "@/components/settings/info-row";
import { Card } from "@/components/ui/card";
import { describeOmissions, type Omission } from "@/domain/archive/omissions";

export function OmissionsNotice({ omissions }: { omissions: readonly Omission[] }): ReactNode {
  if (omissions.length === 0) {
    return null;
  }
  return (
    <Card>
      <InfoRow icon="warning" tone="warning" title="Left out" paragraphs={describeOmissions(omissions)} />
    </Card>
  );
}
