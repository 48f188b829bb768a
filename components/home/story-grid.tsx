import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import type { Story } from "@/domain/story";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { useTextScale } from "@/hooks/use-text-scale";
import { useServices } from "@/store/services";
import { useStories } from "@/store/stories";
import { useObservable } from "@/store/use-observable";
import { InvitationCard } from "./invitation-card";
import { StoryCard } from "./story-card";

/** At text scale 1, a narrower cell cannot hold the picture count beside "More". */
const MIN_CELL_WIDTH = 175;
const MAX_COLUMN_COUNT = 3;
/** The time in which a new row and a toast are laid out, before the list can scroll to that row. */
const LAYOUT_DELAY_MS = 150;

type GridEntry = Story | "heading" | "invitation";

function listGridEntries(stories: readonly Story[]): GridEntry[] {
  const builtInStories = stories.filter((story) => story.isBuiltIn);
  const userStories = stories.filter((story) => !story.isBuiltIn);
  return [...builtInStories, userStories.length === 0 ? "invitation" : "heading", ...userStories];
}

function getEntryKey(entry: GridEntry): string {
  return typeof entry === "string" ? entry : entry.id;
}

export function StoryGrid({ header }: { header: ReactNode }): ReactNode {
  const entries = listGridEntries(useStories());
  const { width, onLayout } = useMeasuredSize();
  const textScale = useTextScale() * useWindowDimensions().fontScale;
  const columnCount = Math.min(Math.max(Math.floor(width / (MIN_CELL_WIDTH * textScale)), 1), MAX_COLUMN_COUNT);

  const listRef = useRef<FlashListRef<GridEntry>>(null);
  const revealedStoryRef = useRef<Story | null>(null);
  const lastSavedStory = useObservable(useServices().storyLibrary.lastSavedStory);
  const lastSavedIndex = lastSavedStory === null ? -1 : entries.indexOf(lastSavedStory);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || lastSavedIndex === -1 || revealedStoryRef.current === lastSavedStory) {
      return;
    }
    const timeout = setTimeout(() => {
      revealedStoryRef.current = lastSavedStory;
      void listRef.current?.scrollToIndex({ index: lastSavedIndex, viewPosition: 0.5 });
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isFocused, lastSavedIndex, lastSavedStory]);

  function renderEntry({ item: entry }: { item: GridEntry }): ReactElement {
    if (entry === "heading") {
      return (
        <AppText role="heading" variant="heading" className="px-1.5 pt-4 pb-1">
          My stories
        </AppText>
      );
    }
    return (
      <View className="grow p-1.5">
        {entry === "invitation" ? (
          <InvitationCard />
        ) : (
          <StoryCard story={entry} coverAspectRatio={columnCount === 1 ? 1.7 : 1.15} />
        )}
      </View>
    );
  }

  return (
    <View className="flex-1" onLayout={onLayout}>
      {/* FlashList keeps row heights from the previous column count unless it is remounted. */}
      <FlashList
        key={columnCount}
        ref={listRef}
        data={entries}
        numColumns={columnCount}
        keyExtractor={getEntryKey}
        getItemType={(entry) => (typeof entry === "string" ? entry : "story")}
        overrideItemLayout={(layout, entry) => {
          layout.span = entry === "heading" ? columnCount : 1;
        }}
        renderItem={renderEntry}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<View className="gap-3 p-1.5 pb-2.5">{header}</View>}
        contentContainerStyle={{ paddingHorizontal: 10, paddingBottom: 6 }}
      />
    </View>
  );
}
