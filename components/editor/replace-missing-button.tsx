import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { usePictureSources } from "./use-picture-sources";

export function ReplaceMissingButton({ itemId }: { itemId: string }): ReactNode {
  const { chooseSource } = usePictureSources();

  return (
    <Button
      label="Picture missing – replace"
      icon="replace"
      variant="tinted"
      size="small"
      onPress={() => chooseSource(itemId)}
    />
  );
}
