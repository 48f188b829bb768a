import type { ReactNode } from "react";
import { ActivityLoadingScreen } from "@/components/games/activity-loading-screen";
import type { RoundProps } from "@/components/games/activity-story-loader";
import { useIntruders } from "@/hooks/games/use-intruders";
import { ListenRound } from "./listen-round";

export function ListenRoundLoader(props: RoundProps & { choiceCount: number }): ReactNode {
  const intruders = useIntruders(props.story, props.story.items, props.choiceCount);

  return intruders === null ? <ActivityLoadingScreen /> : <ListenRound {...props} intruders={intruders} />;
}
