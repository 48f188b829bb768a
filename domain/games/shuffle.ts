/** Returns a number in [0, 1), as Math.random does. */
export type RandomSource = () => number;

/** Yields `values` in uniformly random order (Fisher–Yates). A caller that stops early pays only for what it took. */
export function* iterateShuffled<Value>(values: readonly Value[], random: RandomSource): Generator<Value> {
  const remainingValues = [...values];
  for (let remainingCount = values.length; remainingCount > 0; remainingCount -= 1) {
    const index = Math.floor(random() * remainingCount);
    yield remainingValues[index];
    remainingValues[index] = remainingValues[remainingCount - 1];
  }
}

export function shuffleValues<Value>(values: readonly Value[], random: RandomSource): Value[] {
  return [...iterateShuffled(values, random)];
}
