import { router } from "expo-router";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { LinkRow } from "@/components/ui/link-row";
import type { ActivityId } from "@/domain/games/activity";
import { ACTIVITIES } from "./activities";

export function ActivityCard({ activityId }: { activityId: ActivityId }): ReactNode {
  const { title, description, icon, tone } = ACTIVITIES[activityId];

  return (
    <Card>
      <LinkRow
        label={title}
        description={description}
        icon={icon}
        tone={tone}
        chipSize="large"
        onPress={() => router.push(`/games/${activityId}`)}
      />
    </Card>
  );
}
