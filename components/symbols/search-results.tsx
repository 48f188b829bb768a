import type { ReactNode } from "react";
import type { SymbolIndex } from "@/domain/symbols/symbol-index";
import { searchSymbols } from "@/domain/symbols/symbol-search";
import { NoMatchMessage } from "./no-match-message";
import { SymbolGrid, type SymbolGridProps } from "./symbol-grid";

interface SearchResultsProps extends Pick<SymbolGridProps, "footer" | "onPressSymbol"> {
  index: SymbolIndex;
  query: string;
}

export function SearchResults({ index, query, ...gridProps }: SearchResultsProps): ReactNode {
  const symbols = searchSymbols(index, query);

  return symbols.length === 0 ? (
    <NoMatchMessage setId={index.setId} query={query} />
  ) : (
    <SymbolGrid contentKey={`${index.setId}:${query}`} symbols={symbols} {...gridProps} />
  );
}
