import { dampOverscroll, getSwipeTargetIndex } from "@/domain/viewer/swipe";

test.each([
  ["a slow drag to the left shows the next page", 1, -80, 0, 2],
  ["a slow drag to the right shows the previous page", 1, 80, 0, 0],
  ["a short, fast swipe turns the page", 1, -25, -900, 2],
  ["a short, slow drag keeps the page", 1, -25, -50, 1],
  ["a drag that is reversed at its end keeps the page", 1, -150, 900, 1],
  ["a very long swipe turns one page", 0, -2000, -5000, 1],
  ["a swipe before the first page keeps it", 0, 200, 900, 0],
  ["a swipe after the last page keeps it", 2, -200, -900, 2],
])("%s", (_title, index, translationX, velocityX, expectedIndex) => {
  expect(getSwipeTargetIndex({ translationX, velocityX }, index, 3)).toBe(expectedIndex);
});

test("pages follow the finger within the story and resist beyond its ends", () => {
  expect([-1, 0.5, 3].map((position) => dampOverscroll(position, 3))).toEqual([-0.2, 0.5, 2.2]);
});
