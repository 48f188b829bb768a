/** Cameras without a set clock write zeros or spaces. */
const CAPTURE_TIME_PATTERN = /^[1-9]\d{3}:\d\d:\d\d \d\d:\d\d:\d\d/;

/** Returns an EXIF time as the sortable number YYYYMMDDHHMMSS, or NaN when it is absent or invalid. */
function parseCaptureTime(capturedAt: string | null): number {
  return Number(capturedAt?.match(CAPTURE_TIME_PATTERN)?.[0].replace(/\D/g, ""));
}

/** Sorts oldest first when every image has a capture time. Otherwise the selection order is kept. */
export function sortByCaptureTime<Image extends { capturedAt: string | null }>(images: readonly Image[]): Image[] {
  const entries = images.map((image, index) => ({ image, index, time: parseCaptureTime(image.capturedAt) }));
  if (entries.every(({ time }) => !Number.isNaN(time))) {
    entries.sort((first, second) => first.time - second.time || first.index - second.index);
  }
  return entries.map(({ image }) => image);
}
