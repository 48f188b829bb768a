import type { ReactNode } from "react";
import { BackupScreen } from "@/components/transfer/backup-screen";

export default function BackupRoute(): ReactNode {
  return <BackupScreen />;
}
