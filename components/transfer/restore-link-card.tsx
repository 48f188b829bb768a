import { type ReactNode, useState } from "react";
import { Card } from "@/components/ui/card";
import { LinkRow } from "@/components/ui/link-row";
import { useFilePicker } from "@/hooks/transfer/use-file-picker";

export function RestoreLinkCard(): ReactNode {
  const pickFile = useFilePicker();
  // After the picker has closed, copying a large backup can take a while.
  const [isPicking, setIsPicking] = useState(false);

  async function pickBackup(): Promise<void> {
    setIsPicking(true);
    await pickFile();
    setIsPicking(false);
  }

  return (
    <Card>
      <LinkRow
        label="Restore a backup"
        description={isPicking ? "Getting the file…" : "Adds stories, deletes nothing"}
        icon="restore"
        tone="teal"
        onPress={pickBackup}
      />
    </Card>
  );
}
