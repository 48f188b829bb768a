import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActivityCard } from "@/components/games/activity-card";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { ScreenTitle } from "@/components/ui/screen-title";
import { Section } from "@/components/ui/section";

export default function GamesRoute(): ReactNode {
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
          <ActivityCard activityId="order" />
          <ActivityCard activityId="intruder" />
        </Section>
        <Section title="Practise">
          <ActivityCard activityId="listen" />
          <ActivityCard activityId="name" />
          <ActivityCard activityId="tell" />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
