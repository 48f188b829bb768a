import type { ReactNode } from "react";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { ScreenTitle } from "@/components/ui/screen-title";

interface TransferPageProps {
  title?: string;
  subtitle?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of Send, Receive and Backup. Its content often has no control, so it takes keyboard focus to scroll. */
export function TransferPage({ title, subtitle, footer, children }: TransferPageProps): ReactNode {
  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenScrollView tabIndex={0} contentContainerClassName="gap-3">
        {title !== undefined && <ScreenTitle title={title} subtitle={subtitle} />}
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
