import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { describeOmissions, type Omission } from "@/domain/archive/omissions";

export function OmissionsNotice({ omissions }: { omissions: readonly Omission[] }): ReactNode {
  if (omissions.length === 0) {
    return null;
  }
  return <Notice icon="warning" title="Left out" message={describeOmissions(omissions).join("\n")} />;
}
