import { createImageBytes } from "@/test/fakes/image-codec";

export function createDataUri(contentType, bytes) {
  return `data:${contentType};base64,${Buffer.from(bytes).toString("base64")}`;
}

/** Builds another app's board with one button and one inline picture per label. Ids are numbers from 1. */
export function buildForeignBoard({ labels = ["tea", "milk"], ...overrides } = {}) {
  const ids = labels.map((_label, index) => index + 1);
  return {
    format: "open-board-0.1",
    id: "drinks",
    name: "Drinks",
    buttons: ids.map((id) => ({ id, label: labels[id - 1], image_id: id })),
    grid: { rows: 1, columns: ids.length, order: [ids] },
    images: ids.map((id) => ({ id, data: createDataUri("image/jpeg", createImageBytes({ name: `image-${id}` })) })),
    sounds: [],
    ...overrides,
  };
}
