import * as z from "zod";
import { settingsSchema } from "@/domain/settings";
import { ArchiveError } from "./archive-error";
import { parseDocument } from "./json-document";
import { OPEN_BOARD_FORMAT } from "./open-board-format";

export const ARCHIVE_VERSION = 1;
export const SETTINGS_PATH = "ext_andthen_settings.json";

const stringMapSchema = z.record(z.string(), z.string());
const versionSchema = z.object({ ext_andthen_version: z.int().positive() });

const storyManifestSchema = versionSchema.extend({
  format: z.literal(OPEN_BOARD_FORMAT),
  root: z.string(),
  paths: z.object({ boards: stringMapSchema, images: stringMapSchema, sounds: stringMapSchema }),
  ext_andthen_kind: z.enum(["story", "backup"]),
  /** The hash of every other entry, by path. */
  ext_andthen_sha256: stringMapSchema,
});

/** A backup never carries the supporter code, so a restore neither sets nor removes the lock. */
export const backupSettingsSchema = settingsSchema.omit({ supporterCode: true }).partial();

/** The manifest of an archive that this app wrote. */
export type StoryManifest = z.infer<typeof storyManifestSchema>;
export type ArchiveKind = StoryManifest["ext_andthen_kind"];
export type BackupSettings = z.infer<typeof backupSettingsSchema>;

/** Any of our fields counts, so that one corrupt key does not turn off the verification of hashes. */
export function isStoryManifest(json: unknown): boolean {
  return Object.keys(json ?? {}).some((key) => key.startsWith("ext_andthen_"));
}

export function parseStoryManifest(json: unknown): StoryManifest {
  const version = parseDocument(versionSchema, json).ext_andthen_version;
  if (version > ARCHIVE_VERSION) {
    throw new ArchiveError("newerVersion", `ext_andthen_version is ${version}; expected at most ${ARCHIVE_VERSION}`);
  }
  return parseDocument(storyManifestSchema, json);
}

/** Returns at least the root path, and no path twice. */
export function listStoryBoardPaths({ root, paths, ext_andthen_kind: kind }: StoryManifest): string[] {
  return kind === "story" ? [root] : [...new Set([root, ...Object.values(paths.boards)])];
}
