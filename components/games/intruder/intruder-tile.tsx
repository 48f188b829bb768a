import type { ReactNode } from "react";
import { PictureTile } from "@/components/games/picture-tile";
import { RIGHT_BADGE, WRONG_BADGE } from "@/components/games/result-badges";
import type { TileBadgeProps } from "@/components/games/tile-badge";
import type { TileLayout } from "@/domain/games/grid-layout";
import { getTileStatus, type TileStatus } from "@/domain/games/intruder-round";
import { getPictureName } from "@/domain/games/picture-name";
import type { IntruderStore } from "@/hooks/games/use-intruder-store";
import { useObservableSelector } from "@/store/use-observable";

const RESULT_BADGES: Partial<Record<TileStatus, TileBadgeProps>> = {
  right: RIGHT_BADGE,
  wrong: WRONG_BADGE,
  missed: { icon: "eye", label: "Missed", tone: "warning" },
  belongs: { icon: "story", label: "Keep", tone: "neutral" },
};
const MARK_BADGE: TileBadgeProps = { icon: "blocked", label: "Remove", tone: "primary" };

interface IntruderTileProps {
  store: IntruderStore;
  tileIndex: number;
  layout: TileLayout;
}

export function IntruderTile({ store, tileIndex, layout }: IntruderTileProps): ReactNode {
  const { item, isMarked, isHinted } = useObservableSelector(store.round, (round) => round.tiles[tileIndex]);
  const status = useObservableSelector(store.round, (round) => getTileStatus(round, tileIndex));
  const isPlaying = useObservableSelector(store.round, (round) => round.phase === "playing");
  const resultBadge = RESULT_BADGES[status];
  const pictureName = getPictureName(item, tileIndex);

  return (
    <PictureTile
      role="checkbox"
      aria-checked={isMarked}
      label={resultBadge === undefined ? pictureName : `${resultBadge.label}: ${pictureName}`}
      item={item}
      layout={layout}
      badge={status === "marked" ? MARK_BADGE : resultBadge}
      disabled={isHinted || !isPlaying}
      onPress={() => store.dispatch({ type: "toggle", tileIndex })}
    />
  );
}
