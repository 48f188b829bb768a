import type { ReactNode } from "react";
import { View } from "react-native";
import { useWindowClass } from "@/hooks/use-window-class";
import { Screen } from "./screen";
import { ScreenHeader } from "./screen-header";
import { ScreenScrollView } from "./screen-scroll-view";
import { ScreenTitle } from "./screen-title";

interface TitledScreenProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling Screen with Back and a title. In landscape the title fills the side column above a footer. */
export function TitledScreen({ title, subtitle, footer, children }: TitledScreenProps): ReactNode {
  const hasSideTitle = useWindowClass().hasSideColumn && footer !== undefined;
  const screenTitle = <ScreenTitle title={title} subtitle={subtitle} />;

  return (
    <Screen
      header={
        <>
          <ScreenHeader />
          {hasSideTitle && <View className="px-4">{screenTitle}</View>}
        </>
      }
      footer={footer}
    >
      <ScreenScrollView>
        {!hasSideTitle && screenTitle}
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
