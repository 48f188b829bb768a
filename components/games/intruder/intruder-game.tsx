import type { ReactNode } from "react";
import { ActivityLoadingScreen } from "@/components/games/activity-loading-screen";
import type { GameProps } from "@/components/games/game-session";
import { getIntruderCount } from "@/domain/games/intruder-selection";
import { useIntruders } from "@/hooks/games/use-intruders";
import { IntruderRoundScreen } from "./intruder-round-screen";

export function IntruderGame(props: GameProps): ReactNode {
  const intruders = useIntruders(props.story, props.roundItems, getIntruderCount(props.roundItems));

  return intruders === null ? <ActivityLoadingScreen /> : <IntruderRoundScreen {...props} intruders={intruders} />;
}
