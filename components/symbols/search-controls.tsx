import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useFontScale } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { Icon } from "@/components/ui/icon";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TextField } from "@/components/ui/text-field";
import { SYMBOL_SETS } from "@/domain/symbol-sets";
import { useTextScale } from "@/hooks/use-text-scale";
import { useWindowClass } from "@/hooks/use-window-class";
import { useServices } from "@/store/services";
import { useObservable } from "@/store/use-observable";
import { mergeClassNames } from "@/utils/merge-class-names";

const MAX_QUERY_LENGTH = 80;
/** The search field, the tabs and one row of symbols. */
const MIN_CONTENT_HEIGHT_FOR_TABS = 290;
/** At text scale 1. */
const TAB_WIDTH = 104;

interface SearchControlsProps {
  query: string;
  /** The height that these controls share with the grid. */
  contentHeight: number;
  onChangeQuery: (query: string) => void;
}

/** The search field and a tab for each set. */
export function SearchControls({ query, contentHeight, onChangeQuery }: SearchControlsProps): ReactNode {
  const { symbolCatalog } = useServices();
  const selectedSetId = useObservable(symbolCatalog.selectedSetId);
  const { hasSideColumn } = useWindowClass();
  const [isFocused, setIsFocused] = useState(false);
  const textScale = useTextScale() * useFontScale();
  // Without a basis, Yoga gives a row of growing tabs the whole line, which moves it below the search field.
  const tabListStyle = { flexGrow: 1, flexShrink: 1, flexBasis: symbolCatalog.setIds.length * TAB_WIDTH * textScale };
  const showsTabs = hasSideColumn || !isFocused || contentHeight >= MIN_CONTENT_HEIGHT_FOR_TABS;

  return (
    <View className={mergeClassNames("gap-2.5", hasSideColumn && "flex-row flex-wrap items-center")}>
      <View className={mergeClassNames(hasSideColumn && "grow-4 basis-40")}>
        <TextField
          label="Search"
          placeholder="Search"
          value={query}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          enterKeyHint="search"
          leading={<Icon name="search" />}
          trailing={
            query !== "" && (
              <BasePressable
                label="Clear search"
                className="size-14 items-center justify-center"
                onPress={() => onChangeQuery("")}
              >
                <Icon name="clear" />
              </BasePressable>
            )
          }
          onChangeText={onChangeQuery}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      {showsTabs && (
        // A single tab across the whole width would look like the screen's main button.
        <View
          style={hasSideColumn && tabListStyle}
          className={mergeClassNames(symbolCatalog.setIds.length === 1 && "max-w-44")}
        >
          <SegmentedControl
            label="Symbol set"
            optionRole="tab"
            options={symbolCatalog.setIds.map((setId) => ({ value: setId, label: SYMBOL_SETS[setId].name }))}
            selectedValue={selectedSetId}
            onChange={symbolCatalog.selectSet}
          />
        </View>
      )}
    </View>
  );
}
