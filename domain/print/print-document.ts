import escapeHtml from "escape-html";
import { splitAtTargetWord } from "@/domain/caption";
import type { Picture, StoryItem } from "@/domain/story";
import { SYMBOL_SETS } from "@/domain/symbol-sets";
import { PRINT_STYLE_SHEET } from "./print-style-sheet";

const COLUMN_COUNT = 2;
/** One longer caption reduces the font size of all captions, so that the cards keep one size. */
const MAX_SHORT_CAPTION_LENGTH = 70;
/** A caption with more typed lines is printed as one paragraph, so that it fits a page with its picture. */
const MAX_CAPTION_LINE_COUNT = 4;

/** "sheet" numbers the pictures. "cards" has cutting lines and no numbers. */
export type PrintLayout = "sheet" | "cards";

export interface PrintFigure {
  item: StoryItem;
  /** Null when the picture's file is missing. */
  imageDataUri: string | null;
}

interface PrintDocument {
  title: string;
  layout: PrintLayout;
  figures: readonly PrintFigure[];
  fontStyleSheet: string;
}

function getCreditLine({ symbolSet, imageCredit }: Picture): string | null {
  if (symbolSet !== null) {
    return SYMBOL_SETS[symbolSet].attribution;
  }
  const parts = [imageCredit?.author, imageCredit?.license].filter((part) => part?.trim());
  return parts.length === 0 ? null : `Picture: ${parts.join(", ")}`;
}

function normalizeLineBreaks(caption: string): string {
  const lines = caption.trim().split(/\s*[\r\n]\s*/);
  return lines.join(lines.length > MAX_CAPTION_LINE_COUNT ? " " : "\n");
}

function renderCaption({ caption, targetWord }: StoryItem): string {
  const text = normalizeLineBreaks(caption);
  const parts = splitAtTargetWord(text, targetWord);
  return parts === null
    ? escapeHtml(text)
    : `${escapeHtml(parts.textBefore)}<b>${escapeHtml(parts.word)}</b>${escapeHtml(parts.textAfter)}`;
}

function renderFigure({ item, imageDataUri }: PrintFigure, layout: PrintLayout): string {
  const picture =
    imageDataUri === null ? `<span class="missing">Picture missing</span>` : `<img alt="" src="${imageDataUri}">`;
  const number = layout === "sheet" ? `<span class="number">${item.position + 1}</span>` : "";
  return `<figure>
    <div class="picture">${picture}</div>
    <figcaption dir="auto">${number}<p>${renderCaption(item)}</p></figcaption>
  </figure>`;
}

function renderCredits(figures: readonly PrintFigure[]): string {
  const creditLines = new Set(figures.flatMap(({ item }) => getCreditLine(item) ?? []));
  return [...creditLines].map((line) => `<p dir="auto">${escapeHtml(line)}</p>`).join("");
}

/** Returns a self-contained HTML document. The title's script decides whether the rows run right to left. */
export function renderPrintDocument({ title, layout, figures, fontStyleSheet }: PrintDocument): string {
  const hasLongCaption = figures.some(({ item }) => item.caption.length > MAX_SHORT_CAPTION_LENGTH);
  const rows: string[] = [];
  for (let index = 0; index < figures.length; index += COLUMN_COUNT) {
    const rowFigures = figures.slice(index, index + COLUMN_COUNT).map((figure) => renderFigure(figure, layout));
    rows.push(`<section><div class="row">${rowFigures.join("")}</div></section>`);
  }

  return `<!DOCTYPE html>
<html>
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(title)}</title>
  <style>${fontStyleSheet}${PRINT_STYLE_SHEET}</style>
</head>
<body dir="auto" class="${layout}${hasLongCaption ? " long-captions" : ""}">
  <h1>${escapeHtml(title)}</h1>
  ${rows.join("")}
  <footer>${renderCredits(figures)}</footer>
</body>
</html>`;
}
