import { router } from "expo-router";
import { useSupporterAccess } from "@/components/lock/use-supporter-access";
import { StoryImage } from "@/components/story/story-image";
import { useEditorEntry } from "@/components/story/use-editor-entry";
import { useSupporterConfirmation } from "@/components/story/use-supporter-confirmation";
import type { SheetAction } from "@/components/ui/action-sheet";
import { useDialogs } from "@/components/ui/use-dialogs";
import type { Story } from "@/domain/story";
import { useErrorToast } from "@/hooks/use-error-toast";
import { useServices } from "@/store/services";

type StoryAction = SheetAction<(story: Story) => unknown>;

/** Returns the function that opens a story's action sheet and runs the chosen action. */
export function useStoryActions(): (story: Story) => Promise<void> {
  const { draftRepository, storyLibrary } = useServices();
  const { chooseAction } = useDialogs();
  const { editStory, resolveDraftConflict } = useEditorEntry();
  const confirmSupporterAction = useSupporterConfirmation();
  const requestSupporterAccess = useSupporterAccess();
  const runWithErrorToast = useErrorToast();

  async function duplicateStory(story: Story): Promise<void> {
    if (await requestSupporterAccess()) {
      await runWithErrorToast("The story was not copied.", () => storyLibrary.duplicateStory(story));
    }
  }

  async function deleteStory(story: Story): Promise<void> {
    const isConfirmed = await confirmSupporterAction({
      icon: "delete",
      illustration: <StoryImage picture={story.items[0]} className="h-24 w-32 rounded-2xl" />,
      title: "Delete this story?",
      message: story.title,
      confirmLabel: "Delete",
      cancelLabel: "Keep it",
      cancelIcon: "check",
      isDestructive: true,
    });
    const hasDraft = draftRepository.draft.getValue()?.storyId === story.id;
    if (isConfirmed && (!hasDraft || (await resolveDraftConflict({ hasSupporterAccess: true })))) {
      await runWithErrorToast("The story was not deleted.", () => storyLibrary.deleteStory(story.id));
    }
  }

  const duplicateAction: StoryAction = { label: "Duplicate", icon: "duplicate", value: duplicateStory };
  const userStoryActions: StoryAction[] = [
    { label: "Edit", icon: "edit", value: editStory },
    duplicateAction,
    {
      label: "Send",
      icon: "send",
      value: ({ id }) => router.push({ pathname: "/transfer/send/[storyId]", params: { storyId: id } }),
    },
    {
      label: "Print",
      icon: "print",
      value: ({ id }) => router.push({ pathname: "/print/[storyId]", params: { storyId: id } }),
    },
    { label: "Delete", icon: "delete", value: deleteStory, isDestructive: true },
  ];

  return async (story) => {
    const runAction = await chooseAction({
      title: story.title,
      illustration: <StoryImage picture={story.items[0]} className="h-16 w-21 rounded-2xl" />,
      actions: story.isBuiltIn ? [duplicateAction] : userStoryActions,
    });
    await runAction?.(story);
  };
}
