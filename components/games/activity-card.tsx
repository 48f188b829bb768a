import { router } from "expo-router";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { LinkRow } from "@/components/ui/link-row";
import type { ActivityId } from "@/domain/games/activity";
import { useWindowClass } from "@/hooks/use-window-class";
import { ACTIVITIES } from "./activities";
import { ActivityTile } from "./activity-tile";

export function ActivityCard({ activityId }: { activityId: ActivityId }): ReactNode {
  const { isTablet } = useWindowClass();
  const activity = ACTIVITIES[activityId];
  const { title, description, icon, tone } = activity;

  function openStoryChoice(): void {
    router.push(`/games/${activityId}`);
  }

  return isTablet ? (
    <Card className="flex-1">
      <ActivityTile activity={activity} onPress={openStoryChoice} />
    </Card>
  ) : (
    <Card>
      <LinkRow
        label={title}
        description={description}
        icon={icon}
        tone={tone}
        chipSize="large"
        onPress={openStoryChoice}
      />
    </Card>
  );
}
