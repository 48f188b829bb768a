import { buildRecording, buildStory } from "@/test/support/stories";

const LONGEST_TITLE = "Our wonderful weekend at the seaside with the grandchildren!";
const LONGEST_CAPTION =
  "After breakfast we walked slowly along the promenade to the old lighthouse, where the grandchildren counted all the steps to the top and everybody had a strawberry ice cream before the rain came down.";

/** A story at every limit: 20 pictures, starting with a 200-character caption, a portrait photo and a panorama. */
export function buildExtremeStory() {
  const items = [
    { caption: LONGEST_CAPTION, targetWord: "lighthouse", ...buildRecording() },
    { caption: "The tall tower.", targetWord: "tower", imageWidth: 900, imageHeight: 1600 },
    { caption: "The whole bay.", targetWord: "bay", imageWidth: 1600, imageHeight: 300 },
    ...Array.from({ length: 17 }, (_item, index) => ({ caption: `We saw hill ${index + 4}.`, targetWord: "hill" })),
  ];
  return buildStory({ id: "extreme", title: LONGEST_TITLE, items });
}
