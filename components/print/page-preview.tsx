import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { StoryImage } from "@/components/story/story-image";
import { BOLD_FONT_FAMILY } from "@/components/ui/fonts";
import type { PrintLayout } from "@/domain/print/print-document";
import type { StoryItem } from "@/domain/story";
import { mergeClassNames } from "@/utils/merge-class-names";

const FIGURES_PER_PAGE = 6;
const A4_SIZE_MM = { width: 210, height: 297 };

interface PagePreviewProps {
  layout: PrintLayout;
  items: readonly StoryItem[];
  width: number;
}

/** A decorative miniature of the first printed page. It shows paper, so its colours do not follow the theme. */
export function PagePreview({ layout, items, width }: PagePreviewProps): ReactNode {
  const millimetre = width / A4_SIZE_MM.width;
  const isSheet = layout === "sheet";

  return (
    <View
      aria-hidden
      className="rounded-sm border border-stone-300 bg-white"
      style={{ width, height: A4_SIZE_MM.height * millimetre, padding: 12 * millimetre }}
    >
      <View className="w-2/5 rounded-full bg-stone-700" style={{ height: (isSheet ? 8 : 4) * millimetre }} />
      <View className="flex-row flex-wrap justify-between">
        {items.slice(0, FIGURES_PER_PAGE).map((item) => (
          <View
            key={item.id}
            className={mergeClassNames(
              "w-[48%] border",
              isSheet ? "rounded-sm border-stone-200" : "border-dashed border-stone-600",
            )}
            style={{ height: 78 * millimetre, marginTop: 7 * millimetre, padding: 3 * millimetre }}
          >
            <StoryImage picture={item} fit="contain" className="flex-1" />
            <View
              className="flex-row items-center justify-center"
              style={{ height: 20 * millimetre, gap: 5 * millimetre }}
            >
              {isSheet && (
                <Text
                  allowFontScaling={false}
                  className="text-blue-800"
                  style={{ fontFamily: BOLD_FONT_FAMILY, fontSize: 17 * millimetre, lineHeight: 20 * millimetre }}
                >
                  {item.position + 1}
                </Text>
              )}
              <View className="w-3/5 rounded-full bg-stone-400" style={{ height: 4 * millimetre }} />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
