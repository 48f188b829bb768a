import type { ReactNode } from "react";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { ScreenTitle } from "@/components/ui/screen-title";

interface SettingsPageProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a page that opens from Settings. */
export function SettingsPage({ title, subtitle, footer, children }: SettingsPageProps): ReactNode {
  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenScrollView>
        <ScreenTitle title={title} subtitle={subtitle} />
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
