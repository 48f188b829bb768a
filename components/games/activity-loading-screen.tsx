import type { ReactNode } from "react";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Spinner } from "@/components/ui/spinner";

export function ActivityLoadingScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader />}>
      <Spinner label="Getting the pictures" />
    </Screen>
  );
}
