import fc from "fast-check";
import { buildStory } from "@/test/support/stories";

export const PROPERTY_PARAMETERS = { seed: 4, numRuns: 300 };

/** Cycles through a few values, so it also covers the constant sources on which a naive reshuffle would never end. */
export const randomSourceArbitrary = fc
  .array(fc.integer({ min: 0, max: 999 }), { minLength: 1, maxLength: 40, size: "max" })
  .map((values) => {
    let callCount = 0;
    return () => values[callCount++ % values.length] / 1000;
  });

export const roundLengthArbitrary = fc.constantFrom("all", "3", "4");

function createItemArbitrary(imageCount) {
  return fc.record({
    sourceImageId: fc.integer({ min: 1, max: imageCount }).map((imageNumber) => `image-${imageNumber}`),
    source: fc.constantFrom("gallery", "symbol"),
    caption: fc.constantFrom("", "A caption"),
    intruderCandidate: fc.boolean(),
  });
}

/** Small image pools make identical images common, within a story and between stories. */
export const storyArbitrary = fc
  .constantFrom(2, 6, 60)
  .chain((imageCount) => fc.array(createItemArbitrary(imageCount), { minLength: 2, maxLength: 20, size: "max" }))
  .map((items) => buildStory({ items }));

/** Pairs of an action type and a number from which the action's target is derived. */
export function createMovesArbitrary(actionTypes) {
  return fc.array(fc.tuple(fc.constantFrom(...actionTypes), fc.nat(99)), { maxLength: 80, size: "max" });
}
