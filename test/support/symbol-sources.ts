import { strToU8, zipSync } from "fflate";
import sharp from "sharp";

function createSvgText(content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="100" height="100">${content}</svg>`;
}

export function createPngBuffer(content = '<circle cx="50" cy="50" r="20" fill="blue"/>') {
  return sharp(Buffer.from(createSvgText(content)))
    .png()
    .toBuffer();
}

/** Returns a Mulberry archive with one generated SVG file for each of `names`, and the text of its table. */
export function createMulberryArchive(names) {
  const rows = names.map((name, index) => `${index + 1},0,,"${name}",Verb`);
  const tableText = ["symbol-id,rated,tags,symbol-en,category-en", ...rows].join("\n");
  const images = names.map((name) => [
    `EN-symbols/${name}.svg`,
    strToU8(createSvgText('<circle cx="50" cy="50" r="20"/>')),
  ]);
  return { tableText, archiveBytes: zipSync({ "symbol-info.csv": strToU8(tableText), ...Object.fromEntries(images) }) };
}
