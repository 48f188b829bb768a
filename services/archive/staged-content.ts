import type { Omission } from "@/domain/archive/omissions";
import type { ArchiveKind, BackupSettings } from "@/domain/archive/story-manifest";
import type { ItemContent, Story } from "@/domain/story";
import type { AppServices } from "@/services/app-services";
import type { BoardPackage } from "./board-package";
import type { TaskMonitor } from "./task-monitor";

/** How a story in a file relates to the library. */
export type StoryStatus = "new" | "changed" | "duplicate";

/** A story whose media is in the media store and whose record is not written. A duplicate is the stored story. */
export interface StagedStory extends Pick<Story, "id" | "title" | "createdAt"> {
  status: StoryStatus;
  items: readonly ItemContent[];
}

export interface StagedContent {
  /** Another app's board is a "story". */
  kind: ArchiveKind;
  /** Exactly one for a "story", at least one for a "backup". */
  stories: StagedStory[];
  /** Null for a "story". */
  settings: BackupSettings | null;
  omissions: Omission[];
}

export interface StagingContext {
  services: AppServices;
  boardPackage: BoardPackage;
  monitor: TaskMonitor;
  /** Staging appends each file that it adds to the media store, so that a failure can delete them. */
  stagedMediaUris: string[];
}
