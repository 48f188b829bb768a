import type { ComponentProps, ReactNode } from "react";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { useWindowClass } from "@/hooks/use-window-class";
import { mergeClassNames } from "@/utils/merge-class-names";

/** The content of an editor, with a line where it scrolls out of view above the footer. */
export function EditorScrollView(props: ComponentProps<typeof ScreenScrollView>): ReactNode {
  const { hasSideColumn } = useWindowClass();

  return (
    <ScreenScrollView
      className={mergeClassNames("flex-1", !hasSideColumn && "border-b border-border")}
      contentContainerClassName="gap-3"
      {...props}
    />
  );
}
