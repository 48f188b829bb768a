import * as z from "zod";
import { BACKGROUND_PALETTE, FRAME_PALETTE, TEXT_PALETTE } from "./palettes";

export const MIN_AUTO_PAGE_SECONDS = 3;
export const MAX_AUTO_PAGE_SECONDS = 20;

const hexColorSchema = z.string().regex(/^#[0-9A-F]{6}$/i);

export const settingsSchema = z.object({
  fontSize: z.enum(["S", "M", "L", "XL"]),
  pictureSize: z.enum(["S", "M", "L"]),
  autoPage: z.boolean(),
  autoPageSeconds: z.int().min(MIN_AUTO_PAGE_SECONDS).max(MAX_AUTO_PAGE_SECONDS),
  backgroundColor: hexColorSchema,
  frameColor: hexColorSchema,
  textColor: hexColorSchema,
  showCaptionsInGames: z.boolean(),
  /** The number of pictures in "Listen and choose". */
  listenChoiceCount: z.literal([2, 3, 4]),
  /** The cue with which "Tell the story" starts each picture. */
  tellLevel: z.enum(["picture", "word", "sentence"]),
  speakOnPageTurn: z.boolean(),
  speechRate: z.enum(["slow", "normal", "fast"]),
  /** Null selects the phone's default voice. */
  voiceId: z.string().nullable(),
  repeatedTapFilter: z.enum(["off", "short", "long"]),
  /** Null while the supporter lock is off. It guards against accidents and is not a secret. */
  supporterCode: z
    .string()
    .regex(/^\d{4}$/)
    .nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  fontSize: "M",
  pictureSize: "L",
  autoPage: false,
  autoPageSeconds: 5,
  backgroundColor: BACKGROUND_PALETTE.Paper,
  frameColor: FRAME_PALETTE.Blue,
  textColor: TEXT_PALETTE.Black,
  showCaptionsInGames: false,
  listenChoiceCount: 3,
  tellLevel: "picture",
  speakOnPageTurn: false,
  speechRate: "normal",
  voiceId: null,
  repeatedTapFilter: "off",
  supporterCode: null,
};
