import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { RadioMark } from "@/components/ui/radio-mark";
import type { PrintLayout } from "@/domain/print/print-document";
import type { StoryItem } from "@/domain/story";
import { useWindowClass } from "@/hooks/use-window-class";
import { mergeClassNames } from "@/utils/merge-class-names";
import { PagePreview } from "./page-preview";

const MIN_PREVIEW_WIDTH = 88;
/** The window height that the header, the title and the footer need. The two previews share the rest. */
const RESERVED_HEIGHT = 440;

interface LayoutOptionProps {
  layout: PrintLayout;
  label: string;
  description: string;
  items: readonly StoryItem[];
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function LayoutOption(props: LayoutOptionProps): ReactNode {
  const { layout, label, description, items, isSelected, isDisabled, onSelect } = props;
  const { isNarrow, isTablet } = useWindowClass();
  const { width, height } = useWindowDimensions();
  const previewWidth = Math.max(MIN_PREVIEW_WIDTH, Math.min(width, height - RESERVED_HEIGHT) / 3);

  return (
    <BasePressable
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      disabled={isDisabled}
      className={mergeClassNames(
        "flex-row items-center gap-3.5 rounded-card border-3 border-continuous bg-card p-3 shadow-card",
        isTablet && "gap-8 p-5",
        isSelected ? "border-primary" : "border-card",
      )}
      onPress={onSelect}
    >
      <PagePreview layout={layout} items={items} width={previewWidth} />
      <View className="flex-1 gap-1">
        <RadioMark isSelected={isSelected} />
        <AppText variant={isNarrow ? "label" : "subheading"}>{label}</AppText>
        <AppText variant="detail" color="muted">
          {description}
        </AppText>
      </View>
    </BasePressable>
  );
}
