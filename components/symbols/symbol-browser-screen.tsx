import { type ReactNode, useDeferredValue, useState } from "react";
import { View } from "react-native";
import { AppText, useFontScale } from "@/components/ui/app-text";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenTitle } from "@/components/ui/screen-title";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { useSymbolChoice } from "@/hooks/symbols/use-symbol-choice";
import { useWindowClass } from "@/hooks/use-window-class";
import { useServices } from "@/store/services";
import { useObservable } from "@/store/use-observable";
import { SearchControls } from "./search-controls";
import { SetAttribution } from "./set-attribution";
import { SetContent } from "./set-content";

/** With less content height, as on a small phone or above the keyboard, the title and attribution yield to the grid. */
const MIN_FULL_LAYOUT_HEIGHT = 540;

export function SymbolBrowserScreen({ replacedItemId }: { replacedItemId: string | undefined }): ReactNode {
  const setId = useObservable(useServices().symbolCatalog.selectedSetId);
  const chooseSymbol = useSymbolChoice(replacedItemId);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query.trim());
  const [topicName, setTopicName] = useState<string | null>(null);
  const { hasSideColumn } = useWindowClass();
  const { height, onLayout } = useMeasuredSize();
  const hasFullLayout = height >= MIN_FULL_LAYOUT_HEIGHT * useFontScale();

  function changeQuery(text: string): void {
    setQuery(text);
    setTopicName(null);
  }

  const header = (
    <ScreenHeader onBack={topicName === null ? undefined : () => setTopicName(null)}>
      {!hasFullLayout && !hasSideColumn && (
        <AppText role="heading" variant="heading" className="self-center">
          Symbols
        </AppText>
      )}
    </ScreenHeader>
  );

  // The second tap of a double tap on a topic would add the symbol that takes its position.
  return (
    <DoubleTapGuard actionId={`${setId}:${topicName}`} className="flex-1">
      <Screen header={header}>
        <View className="flex-1" onLayout={onLayout}>
          <View className="gap-2 px-4 pb-1.5">
            {hasFullLayout && <ScreenTitle title="Symbols" />}
            <SearchControls query={query} contentHeight={height} onChangeQuery={changeQuery} />
          </View>
          <SetContent
            setId={setId}
            query={deferredQuery}
            topicName={topicName}
            footer={hasFullLayout ? null : <SetAttribution setId={setId} className="px-1.5 pb-1" />}
            onChangeTopic={setTopicName}
            onChooseSymbol={chooseSymbol}
          />
          {hasFullLayout && <SetAttribution setId={setId} className="border-t border-border px-4" />}
        </View>
      </Screen>
    </DoubleTapGuard>
  );
}
