const MIN_DISTANCE_DP = 56;
const MIN_VELOCITY_DP_PER_SECOND = 400;
/** The share of a drag that the first and the last page follow beyond the story's ends. */
const OVERSCROLL_RATIO = 0.2;

export interface Swipe {
  translationX: number;
  velocityX: number;
}

/** Returns the index of the page that a released swipe shows: a neighbour of `index`, or `index` itself. */
export function getSwipeTargetIndex({ translationX, velocityX }: Swipe, index: number, pageCount: number): number {
  const direction = Math.sign(translationX);
  const forwardVelocity = velocityX * direction;
  const isReversed = forwardVelocity <= -MIN_VELOCITY_DP_PER_SECOND;
  const isDeliberate = Math.abs(translationX) >= MIN_DISTANCE_DP || forwardVelocity >= MIN_VELOCITY_DP_PER_SECOND;
  return isDeliberate && !isReversed ? Math.min(Math.max(index - direction, 0), pageCount - 1) : index;
}

/** Damps the part of the fractional page `position` that lies before the first page or after the last. */
export function dampOverscroll(position: number, pageCount: number): number {
  "worklet";
  const boundedPosition = Math.min(Math.max(position, 0), pageCount - 1);
  return boundedPosition + (position - boundedPosition) * OVERSCROLL_RATIO;
}
