import { type Draft, draftSchema } from "@/domain/draft";
import { listMediaUris } from "@/domain/story";
import type { KeyValueStore } from "@/platform/key-value-store";
import { createObservable, type Observable } from "@/utils/observable";
import { createRecordStore, UNREADABLE_KEY_PREFIX } from "./record-store";

const DRAFT_KEY = "draft";

export interface DraftRepository {
  draft: Observable<Draft | null>;
  loadDraft(): Promise<{ isUnreadable: boolean }>;
  /** Replaces the draft in memory at once, then stores it. A rejected write leaves the new draft in memory. */
  setDraft(draft: Draft | null): Promise<void>;
  /** Lists the media of the draft in memory and of the stored draft, which is older after a failed write. */
  listReferencedMediaUris(): string[];
  /** Whether a copy of an unreadable draft is stored. The media that it references is unknown. */
  hasUnreadableCopy(): Promise<boolean>;
}

export function createDraftRepository(keyValueStore: KeyValueStore): DraftRepository {
  const recordStore = createRecordStore(keyValueStore, DRAFT_KEY, draftSchema);
  const draft = createObservable<Draft | null>(null);
  let storedDraft: Draft | null = null;

  return {
    draft,
    async loadDraft() {
      const { value, isUnreadable } = await recordStore.readRecord();
      storedDraft = value;
      draft.setValue(value);
      return { isUnreadable };
    },
    async setDraft(nextDraft) {
      draft.setValue(nextDraft);
      await recordStore.writeRecord(nextDraft);
      storedDraft = nextDraft;
    },
    listReferencedMediaUris: () => listMediaUris([...(draft.getValue()?.items ?? []), ...(storedDraft?.items ?? [])]),
    async hasUnreadableCopy() {
      const keys = await keyValueStore.listKeys();
      return keys.some((key) => key.startsWith(UNREADABLE_KEY_PREFIX + DRAFT_KEY));
    },
  };
}
