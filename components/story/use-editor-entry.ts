import { router } from "expo-router";
import { useSupporterAccess } from "@/components/lock/use-supporter-access";
import { useDialogs } from "@/components/ui/use-dialogs";
import type { Story } from "@/domain/story";
import { useServices } from "@/store/services";
import { useSupporterConfirmation } from "./use-supporter-confirmation";

interface EditorEntry {
  startNewStory(): Promise<void>;
  /** Asks for confirmation first. */
  editStory(story: Story): Promise<void>;
  continueDraft(): Promise<void>;
  /**
   * Call it before anything that would overwrite the draft or remove its files. With unsaved changes, it asks whether
   * to continue or discard them. Resolves with true when no draft is left. Set `hasSupporterAccess` when the caller has
   * already asked for the supporter code.
   */
  resolveDraftConflict(options?: { hasSupporterAccess: boolean }): Promise<boolean>;
}

/** Every way into the story editor. */
export function useEditorEntry(): EditorEntry {
  const { draftRepository, storyEditor, storyRepository } = useServices();
  const { confirmAction } = useDialogs();
  const confirmSupporterAction = useSupporterConfirmation();
  const requestSupporterAccess = useSupporterAccess();

  /** The supporter lock covers unsaved changes to a saved story. The draft of a new story stays open. */
  async function requestDraftAccess(): Promise<boolean> {
    const draft = draftRepository.draft.getValue();
    const isSavedStory = draft !== null && storyRepository.getStory(draft.storyId) !== undefined;
    return isSavedStory && storyEditor.hasUnsavedChanges() ? requestSupporterAccess() : true;
  }

  async function continueDraft(): Promise<void> {
    if (await requestDraftAccess()) {
      router.push("/editor");
    }
  }

  async function resolveDraftConflict({ hasSupporterAccess } = { hasSupporterAccess: false }): Promise<boolean> {
    if (!hasSupporterAccess && !(await requestDraftAccess())) {
      return false;
    }
    if (storyEditor.hasUnsavedChanges()) {
      const shouldDiscard = await confirmAction({
        icon: "delete",
        title: "A story is not saved",
        message: draftRepository.draft.getValue()?.title.trim() || undefined,
        confirmLabel: "Discard it",
        cancelLabel: "Continue it",
        cancelIcon: "edit",
        isDestructive: true,
      });
      if (shouldDiscard === false) {
        router.push("/editor");
      }
      if (!shouldDiscard) {
        return false;
      }
    }
    await storyEditor.discardDraft();
    return true;
  }

  async function openEditor(story?: Story): Promise<void> {
    if (await resolveDraftConflict({ hasSupporterAccess: story !== undefined })) {
      storyEditor.openDraft(story);
      router.push("/editor");
    }
  }

  async function editStory(story: Story): Promise<void> {
    if (
      await confirmSupporterAction({
        icon: "edit",
        title: "Edit this story?",
        message: story.title,
        confirmLabel: "Edit",
        cancelLabel: "Not now",
      })
    ) {
      await openEditor(story);
    }
  }

  return { startNewStory: () => openEditor(), editStory, continueDraft, resolveDraftConflict };
}
