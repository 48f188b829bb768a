/** The least space above the picture, and between the picture and the caption. It holds the frame's pulse. */
export const PICTURE_GAP = 8;
export const SCROLL_BUTTON_AREA_HEIGHT = 52;
/** The picture shrinks to make room for the caption, down to this share of the page. Then the page scrolls. */
const MIN_PICTURE_HEIGHT_RATIO = 0.38;
const MIN_SCROLLING_PICTURE_HEIGHT = 112;

interface PageMeasurements {
  pageHeight: number;
  captionHeight: number;
  lineHeight: number;
}

interface PageLayout {
  maxPictureHeight: number;
  /** The distance that one press of "Read more" scrolls, or null when the whole page fits. */
  scrollStep: number | null;
}

/** Divides a viewer page between the picture and its caption. A scrolling page ends between two lines at each step. */
export function getPageLayout({ pageHeight, captionHeight, lineHeight }: PageMeasurements): PageLayout {
  const freeHeight = pageHeight - captionHeight - 2 * PICTURE_GAP;
  const minPictureHeight = pageHeight * MIN_PICTURE_HEIGHT_RATIO;
  if (freeHeight >= minPictureHeight) {
    return { maxPictureHeight: freeHeight, scrollStep: null };
  }

  const viewportHeight = pageHeight - SCROLL_BUTTON_AREA_HEIGHT;
  const contentHeight = viewportHeight - 2 * PICTURE_GAP;
  const textHeight = contentHeight - Math.max(minPictureHeight, MIN_SCROLLING_PICTURE_HEIGHT);
  const initialLineCount = Math.max(0, Math.floor(textHeight / lineHeight));
  // Consecutive steps overlap by at least half a line, because Android scales line heights non-linearly.
  const stepLineCount = Math.max(1, Math.floor(viewportHeight / lineHeight - 0.5));
  return { maxPictureHeight: contentHeight - initialLineCount * lineHeight, scrollStep: stepLineCount * lineHeight };
}
