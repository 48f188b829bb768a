import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { useWindowClass } from "@/hooks/use-window-class";

interface HelpButtonsProps {
  onHint: () => void;
  onEnlarge: () => unknown;
}

export function HelpButtons({ onHint, onEnlarge }: HelpButtonsProps): ReactNode {
  const size = useWindowClass().isNarrow ? "small" : "medium";

  return (
    <ButtonRow>
      <Button label="Hint" icon="hint" size={size} className="flex-1" filtersRepeatedTaps onPress={onHint} />
      <Button label="Enlarge" icon="enlarge" size={size} className="flex-1" filtersRepeatedTaps onPress={onEnlarge} />
    </ButtonRow>
  );
}
