import { memo, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useDraftUpdates } from "@/hooks/editor/use-draft-updates";

interface WordChipProps {
  itemId: string;
  word: string;
  isSelected: boolean;
}

/** React Compiler does not memoize the elements of a list, and each keystroke in the caption rebuilds this one. */
export const WordChip = memo(function WordChip({ itemId, word, isSelected }: WordChipProps): ReactNode {
  const { updateDraftItem } = useDraftUpdates();

  return (
    <Button
      role="checkbox"
      aria-checked={isSelected}
      label={word}
      icon={isSelected ? "check" : undefined}
      variant={isSelected ? "primary" : "subtle"}
      size="small"
      className="max-w-full px-3"
      onPress={() => updateDraftItem(itemId, { targetWord: isSelected ? null : word })}
    />
  );
});
