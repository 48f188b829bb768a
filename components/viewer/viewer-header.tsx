import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useWindowClass } from "@/hooks/use-window-class";

interface ViewerHeaderProps {
  title: string;
  isOverview: boolean;
  onToggleOverview: () => void;
}

export function ViewerHeader({ title, isOverview, onToggleOverview }: ViewerHeaderProps): ReactNode {
  const { isNarrow, hasSideColumn } = useWindowClass();

  return (
    <>
      <ScreenHeader>
        <Button
          label={isOverview ? "Show one" : "Show all"}
          icon={isOverview ? "showOne" : "showAll"}
          size="pill"
          filtersRepeatedTaps
          onPress={onToggleOverview}
        />
      </ScreenHeader>
      <AppText
        role="heading"
        variant={isNarrow || hasSideColumn ? "subheading" : "heading"}
        numberOfLines={isNarrow ? 1 : 2}
        className="mx-4 mb-1"
      >
        {title}
      </AppText>
    </>
  );
}
