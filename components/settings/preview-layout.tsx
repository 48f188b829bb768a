import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { ScreenTitle } from "@/components/ui/screen-title";
import { isReadable } from "@/domain/contrast";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { useWindowClass } from "@/hooks/use-window-class";
import { useSetting } from "@/store/settings";
import { ContrastWarning } from "./contrast-warning";
import { PreviewCard } from "./preview-card";

const PREVIEW_CHILD_INDEX = 1;
/** A preview that takes more of the window's height scrolls away, to leave room for the controls. */
const MAX_STICKY_HEIGHT_RATIO = 0.28;

/**
 * A scrolling screen that keeps the preview in view. The contrast warning is its footer, so that it is seen from any
 * scroll position and moves no swatch when it appears.
 */
export function PreviewLayout({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { hasSideColumn } = useWindowClass();
  const { height: windowHeight } = useWindowDimensions();
  const { height: previewHeight, isMeasured, onLayout } = useMeasuredSize();
  const isPreviewTooTall = isMeasured && previewHeight > windowHeight * MAX_STICKY_HEIGHT_RATIO;
  const hasLowContrast = !isReadable(useSetting("textColor"), useSetting("backgroundColor"));
  const footer = (hasSideColumn || hasLowContrast) && (
    <>
      {hasLowContrast && <ContrastWarning />}
      {hasSideColumn && <PreviewCard />}
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenScrollView
        stickyHeaderIndices={isPreviewTooTall ? [] : [PREVIEW_CHILD_INDEX]}
        contentContainerClassName="gap-2"
      >
        <ScreenTitle title={title} />
        <View onLayout={onLayout}>
          {!hasSideColumn && (
            <View className="-mx-4 bg-background px-4 pb-2">
              <PreviewCard />
            </View>
          )}
        </View>
        <View className="gap-4">{children}</View>
      </ScreenScrollView>
    </Screen>
  );
}
