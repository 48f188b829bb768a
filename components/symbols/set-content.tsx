import type { ReactElement, ReactNode } from "react";
import { Keyboard } from "react-native";
import { Spinner } from "@/components/ui/spinner";
import type { SymbolSetId } from "@/domain/symbol-sets";
import { getSymbolEntry, type SymbolEntry } from "@/domain/symbols/symbol-index";
import { useSymbolIndex } from "@/hooks/symbols/use-symbol-index";
import { LoadFailureMessage } from "./load-failure-message";
import { SearchResults } from "./search-results";
import { SymbolGrid } from "./symbol-grid";
import { TopicSymbols } from "./topic-symbols";

interface SetContentProps {
  setId: SymbolSetId;
  query: string;
  topicName: string | null;
  /** Shown after the last row of the grid. */
  footer: ReactElement | null;
  onChangeTopic: (topicName: string | null) => void;
  onChooseSymbol: (symbol: SymbolEntry) => Promise<void>;
}

/** The results of `query`, else the symbols of the open topic, else the topics. */
export function SetContent({
  setId,
  query,
  topicName,
  footer,
  onChangeTopic,
  onChooseSymbol,
}: SetContentProps): ReactNode {
  const index = useSymbolIndex(setId);

  function openTopic(cover: SymbolEntry): void {
    Keyboard.dismiss();
    onChangeTopic(cover.keyword);
  }

  if (index === "loading") {
    return <Spinner label="Loading symbols" />;
  }
  if (index === "failed") {
    return <LoadFailureMessage setId={setId} />;
  }
  if (query !== "") {
    return <SearchResults index={index} query={query} footer={footer} onPressSymbol={onChooseSymbol} />;
  }
  const topic = index.topics.find(({ name }) => name === topicName);
  if (topic !== undefined) {
    return (
      <TopicSymbols
        index={index}
        topic={topic}
        footer={footer}
        onPressSymbol={onChooseSymbol}
        onClose={() => onChangeTopic(null)}
      />
    );
  }
  const covers = index.topics.map(({ name, entryIndexes }) => ({
    ...getSymbolEntry(index, entryIndexes[0]),
    keyword: name,
  }));
  return (
    <SymbolGrid
      contentKey={setId}
      symbols={covers}
      heading="Choose a topic"
      textVariant="label"
      footer={footer}
      onPressSymbol={openTopic}
    />
  );
}
