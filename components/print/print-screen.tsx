import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ProgressCard } from "@/components/ui/progress-card";
import { TitledScreen } from "@/components/ui/titled-screen";
import type { PrintLayout } from "@/domain/print/print-document";
import type { Story } from "@/domain/story";
import { LayoutOption } from "./layout-option";
import { useStoryPrinting } from "./use-story-printing";

const LAYOUT_OPTIONS = [
  { layout: "sheet", label: "Story sheet", description: "Numbered pictures to read and share." },
  { layout: "cards", label: "Cut-out cards", description: "No numbers. Put them in order." },
] as const;

export function PrintScreen({ story }: { story: Story }): ReactNode {
  const [selectedLayout, setSelectedLayout] = useState<PrintLayout>("sheet");
  const { completedCount, printStory } = useStoryPrinting(story);

  return (
    <TitledScreen
      title="Print"
      subtitle={story.title}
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
    </TitledScreen>
  );
}
