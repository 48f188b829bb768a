import type { ChipTone } from "@/components/ui/icon-chip";
import type { IconName } from "@/components/ui/icon-glyphs";
import type { ActivityId } from "@/domain/games/activity";

export interface Activity {
  title: string;
  description: string;
  icon: IconName;
  tone: ChipTone;
}

/** An activity's story choice is at `/games/<id>`, and it is played at `/games/<id>/[storyId]`. */
export const ACTIVITIES: Record<ActivityId, Activity> = {
  order: { title: "Order the story", description: "What comes first?", icon: "order", tone: "primary" },
  intruder: { title: "Remove the intruder", description: "Which does not belong?", icon: "intruder", tone: "purple" },
  listen: { title: "Listen and choose", description: "Hear it. Tap the picture.", icon: "ear", tone: "teal" },
  name: { title: "Name it", description: "Find the word.", icon: "naming", tone: "warning" },
  tell: { title: "Tell the story", description: "Say it in your own words.", icon: "speaking", tone: "pink" },
};
