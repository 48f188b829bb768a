import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useFilePicker } from "@/hooks/transfer/use-file-picker";

export function OpenFileButton(): ReactNode {
  const pickFile = useFilePicker();

  return <Button label="Open a file" icon="folder" size="pill" onPress={pickFile} />;
}
