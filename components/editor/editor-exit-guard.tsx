import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect } from "react";
import { useDialogs } from "@/components/ui/use-dialogs";
import { useServices } from "@/store/services";
import { useToast } from "@/store/toast";
import { useObservable, useObservableSelector } from "@/store/use-observable";

/**
 * Ties the story editor to the draft: leaving the screen closes the draft, and closing the draft leaves the screen.
 * It is a component, not a hook, so that its subscriptions do not re-render the screen.
 */
export function EditorExitGuard(): null {
  const { draftRepository, draftTasks, storyEditor } = useServices();
  const { confirmAction } = useDialogs();
  const { dismissToast } = useToast();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isDraftOpen = useObservableSelector(draftRepository.draft, (draft) => draft !== null);
  const hasUnsavedChanges = useObservableSelector(draftRepository.draft, storyEditor.hasUnsavedChanges);
  const hasPendingChanges = useObservable(draftTasks.isBusy);
  const needsConfirmation = isDraftOpen && (hasUnsavedChanges || hasPendingChanges);

  usePreventRemove(needsConfirmation, async ({ data }) => {
    const shouldDiscard = await confirmAction({
      icon: "delete",
      title: "Discard your changes?",
      message: "They are not saved yet.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      cancelIcon: "edit",
      isDestructive: true,
    });
    if (shouldDiscard) {
      navigation.dispatch(data.action);
      dismissToast();
      await storyEditor.discardDraft();
    }
  });

  useEffect(() => {
    if (!needsConfirmation) {
      return navigation.addListener("beforeRemove", storyEditor.discardDraft);
    }
  }, [navigation, needsConfirmation, storyEditor]);

  useEffect(() => {
    // isFocused is from the last render; navigation.isFocused() is already false for a screen that is being removed.
    if (!isDraftOpen && isFocused && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isDraftOpen, isFocused, navigation]);

  return null;
}
