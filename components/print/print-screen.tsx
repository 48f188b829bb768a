import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ProgressCard } from "@/components/ui/progress-card";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { ScreenTitle } from "@/components/ui/screen-title";
import type { PrintLayout } from "@/domain/print/print-document";
import type { Story } from "@/domain/story";
import { useWindowClass } from "@/hooks/use-window-class";
import { LayoutOption } from "./layout-option";
import { useStoryPrinting } from "./use-story-printing";

const LAYOUT_OPTIONS = [
  { layout: "sheet", label: "Story sheet", description: "Numbered pictures to read and share." },
  { layout: "cards", label: "Cut-out cards", description: "No numbers. Put them in order." },
] as const;

export function PrintScreen({ story }: { story: Story }): ReactNode {
  const [selectedLayout, setSelectedLayout] = useState<PrintLayout>("sheet");
  const { completedCount, printStory } = useStoryPrinting(story);
  const { hasSideColumn } = useWindowClass();
  const title = <ScreenTitle title="Print" subtitle={story.title} />;

  return (
    <Screen
      header={
        <>
          <ScreenHeader />
          {hasSideColumn && <View className="px-4">{title}</View>}
        </>
      }
      footer={
        completedCount === null ? (
          <Button label="Print" icon="print" variant="primary" size="main" onPress={() => printStory(selectedLayout)} />
        ) : (
          <ProgressCard
            icon="print"
            label="Preparing pictures"
            completedCount={completedCount}
            totalCount={story.items.length}
          />
        )
      }
    >
      <ScreenScrollView>
        {!hasSideColumn && title}
        <View role="radiogroup" aria-label="Layout" className="gap-3">
          {LAYOUT_OPTIONS.map((option) => (
            <LayoutOption
              key={option.layout}
              {...option}
              items={story.items}
              isSelected={option.layout === selectedLayout}
              isDisabled={completedCount !== null && option.layout !== selectedLayout}
              onSelect={() => setSelectedLayout(option.layout)}
            />
          ))}
        </View>
        <AppText variant="detail" color="muted" className="text-center">
          The next step can also save a PDF.
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
