import type { TileBadgeProps } from "./tile-badge";

export const RIGHT_BADGE: TileBadgeProps = { icon: "check", label: "Right", tone: "correct" };
export const WRONG_BADGE: TileBadgeProps = { icon: "close", label: "Wrong", tone: "destructive" };
