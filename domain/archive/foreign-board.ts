import * as z from "zod";
import { type Picture, truncateText } from "@/domain/story";
import { parseDocument } from "./json-document";
import { assertOpenBoardFormat, listGridButtons } from "./open-board-format";

// Apps write ids as numbers or strings, and write null or nothing for a field that they do not use.
const stringOrNumberSchema = z.union([z.string(), z.number()]).transform(String);
const optionalTextSchema = stringOrNumberSchema.catch("");

function createListSchema<Element>(elementSchema: z.ZodType<Element>): z.ZodType<Element[]> {
  return z
    .array(elementSchema)
    .nullish()
    .transform((elements) => elements ?? []);
}

const buttonSchema = z.object({
  id: stringOrNumberSchema,
  label: optionalTextSchema,
  vocalization: optionalTextSchema,
  image_id: optionalTextSchema,
  sound_id: optionalTextSchema,
  hidden: z.boolean().catch(false),
});

const mediaSchema = z.object({
  id: stringOrNumberSchema,
  data: optionalTextSchema,
  path: optionalTextSchema,
  /** Only its presence is used. It is never requested. */
  url: optionalTextSchema,
  content_type: optionalTextSchema,
  /** In seconds; 0 when unknown. */
  duration: z.coerce.number().nonnegative().catch(0),
  license: z.object({ type: optionalTextSchema, author_name: optionalTextSchema }).nullable().catch(null),
});

const boardSchema = z.object({
  id: optionalTextSchema,
  name: optionalTextSchema,
  buttons: createListSchema(buttonSchema),
  grid: z.object({ order: z.array(z.array(stringOrNumberSchema.nullable())) }).nullish(),
  images: createListSchema(mediaSchema),
  sounds: createListSchema(mediaSchema),
});

const pathMapSchema = z
  .record(z.string(), z.string())
  .catch({})
  .transform((pathsById) => new Map(Object.entries(pathsById)));

const manifestSchema = z.object({
  root: z.string(),
  paths: z
    .object({ boards: pathMapSchema, images: pathMapSchema, sounds: pathMapSchema })
    .prefault({ boards: {}, images: {}, sounds: {} }),
});

/** A board from another app. An absent text field is "". */
export type ForeignBoard = z.infer<typeof boardSchema>;
export type ForeignButton = z.infer<typeof buttonSchema>;
export type ForeignMedia = z.infer<typeof mediaSchema>;
export type ForeignManifest = z.infer<typeof manifestSchema>;

const MAX_CREDIT_LENGTH = 200;

export function parseForeignBoard(json: unknown): ForeignBoard {
  assertOpenBoardFormat(json);
  return parseDocument(boardSchema, json);
}

export function parseForeignManifest(json: unknown): ForeignManifest {
  assertOpenBoardFormat(json);
  return parseDocument(manifestSchema, json);
}

export function listOtherBoardPaths({ root, paths }: ForeignManifest): string[] {
  return [...paths.boards.values()].filter((path) => path !== root);
}

/** Returns the buttons that the board's own app shows, in reading order. */
export function listVisibleButtons({ buttons, grid }: ForeignBoard): ForeignButton[] {
  return (grid ? listGridButtons(buttons, grid.order) : buttons).filter((button) => !button.hidden);
}

export function getBoardTitle({ name }: ForeignBoard): string {
  return name.replace(/\s+/g, " ").trim() || "Untitled story";
}

export function getButtonCaption({ label, vocalization }: ForeignButton): string {
  return label.trim() || vocalization.trim();
}

/** The length is bounded because Android cannot read back a very large record. */
export function getImageCredit({ license }: ForeignMedia): Picture["imageCredit"] {
  if (license === null || license.type + license.author_name === "") {
    return null;
  }
  return {
    author: truncateText(license.author_name.trim(), MAX_CREDIT_LENGTH),
    license: truncateText(license.type.trim(), MAX_CREDIT_LENGTH),
  };
}

/** Splits a base64 data URI. Returns null for any other text. */
export function parseDataUri(text: string): { contentType: string; base64: string } | null {
  const match = /^data:([^,]*);base64,/i.exec(text);
  return match === null ? null : { contentType: match[1], base64: text.slice(match[0].length) };
}
