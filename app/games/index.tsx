import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ActivityCard } from "@/components/games/activity-card";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { ScreenTitle } from "@/components/ui/screen-title";
import { Section } from "@/components/ui/section";
import { useWindowClass } from "@/hooks/use-window-class";

export default function GamesRoute(): ReactNode {
  const cardsClassName = useWindowClass().isTablet ? "flex-row gap-3" : "gap-3";

  return (
    <Screen
      header={
        <ScreenHeader>
          <Button label="History" icon="history" size="pill" onPress={() => router.push("/games/history")} />
        </ScreenHeader>
      }
    >
      <ScreenScrollView>
        <ScreenTitle title="Games" />
        <Section title="Play">
          <View className={cardsClassName}>
            <ActivityCard activityId="order" />
            <ActivityCard activityId="intruder" />
          </View>
        </Section>
        <Section title="Practise">
          <View className={cardsClassName}>
            <ActivityCard activityId="listen" />
            <ActivityCard activityId="name" />
            <ActivityCard activityId="tell" />
          </View>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
