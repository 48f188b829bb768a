import type { ReactNode } from "react";
import { getSymbolEntry, type SymbolIndex, type SymbolTopic } from "@/domain/symbols/symbol-index";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { formatCount } from "@/utils/format-count";
import { SymbolGrid, type SymbolGridProps } from "./symbol-grid";

interface TopicSymbolsProps extends Pick<SymbolGridProps, "footer" | "onPressSymbol"> {
  index: SymbolIndex;
  topic: SymbolTopic;
  onClose: () => void;
}

export function TopicSymbols({ index, topic, onClose, ...gridProps }: TopicSymbolsProps): ReactNode {
  useHardwareBack(onClose);
  useAnnouncement(`${topic.name}: ${formatCount(topic.entryIndexes.length, "symbol")}`);

  return (
    <SymbolGrid
      contentKey={index.setId}
      symbols={topic.entryIndexes.map((entryIndex) => getSymbolEntry(index, entryIndex))}
      heading={topic.name}
      {...gridProps}
    />
  );
}
