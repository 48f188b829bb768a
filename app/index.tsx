import type { ReactNode } from "react";
import { View } from "react-native";
import { HomeActionBar } from "@/components/home/home-action-bar";
import { HomeNotices } from "@/components/home/home-notices";
import { StoryGrid } from "@/components/home/story-grid";
import { Screen } from "@/components/ui/screen";
import { ScreenTitle } from "@/components/ui/screen-title";
import { useWindowClass } from "@/hooks/use-window-class";

export default function HomeRoute(): ReactNode {
  const { hasSideColumn } = useWindowClass();
  const title = <ScreenTitle title="Stories" subtitle="Tap a story to start." />;

  return (
    <Screen header={hasSideColumn && <View className="px-4 pt-1">{title}</View>} footer={<HomeActionBar />}>
      <StoryGrid
        header={
          <>
            {!hasSideColumn && title}
            <HomeNotices />
          </>
        }
      />
    </Screen>
  );
}
