import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";

/** A line that explains the button below it. */
export function FooterHint({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="detail" color="muted" className="-my-0.5 text-center">
      {text}
    </AppText>
  );
}
