import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useWindowClass } from "@/hooks/use-window-class";

/** A longer title needs the smaller size to fit two lines on a phone. */
const MAX_LARGE_TITLE_LENGTH = 40;

interface ViewerHeaderProps {
  title: string;
  isOverview: boolean;
  onToggleOverview: () => void;
}

export function ViewerHeader({ title, isOverview, onToggleOverview }: ViewerHeaderProps): ReactNode {
  const { isNarrow, isCompact, isTablet } = useWindowClass();
  const hasSmallTitle = isCompact || (!isTablet && title.length > MAX_LARGE_TITLE_LENGTH);
  const maxLineCount = isNarrow ? 1 : 2;
  const toggleLabel = isOverview ? "Show one" : "Show all";

  return (
    <>
      <ScreenHeader>
        <DoubleTapGuard actionId={toggleLabel}>
          <Button
            label={toggleLabel}
            icon={isOverview ? "showOne" : "showAll"}
            size="pill"
            filtersRepeatedTaps
            onPress={onToggleOverview}
          />
        </DoubleTapGuard>
      </ScreenHeader>
      <AppText
        role="heading"
        variant={hasSmallTitle ? "subheading" : "heading"}
        numberOfLines={isOverview ? undefined : maxLineCount}
        className="mx-4 mb-1"
      >
        {title}
      </AppText>
    </>
  );
}
