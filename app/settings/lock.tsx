import type { ReactNode } from "react";
import { LockActions } from "@/components/lock/lock-actions";
import { LockScope } from "@/components/lock/lock-scope";
import { Notice } from "@/components/ui/notice";
import { TitledScreen } from "@/components/ui/titled-screen";
import { useSetting } from "@/store/settings";

export default function LockRoute(): ReactNode {
  const isLocked = useSetting("supporterCode") !== null;

  return (
    <TitledScreen title="Supporter lock" footer={<LockActions isLocked={isLocked} />}>
      {isLocked ? (
        <Notice
          icon="lock"
          tone="correct"
          title="The lock is on"
          message="If you forget the code, tap “Forgot code”. Nothing is lost."
        />
      ) : (
        <Notice
          icon="lockOpen"
          tone="purple"
          title="The lock is off"
          message="A 4-digit code stops changes made by accident."
        />
      )}
      <LockScope />
    </TitledScreen>
  );
}
