import { useSupporterAccess } from "@/components/lock/use-supporter-access";
import { type ConfirmationOptions, useDialogs } from "@/components/ui/use-dialogs";
import { useSetting } from "@/store/settings";

/**
 * Returns the confirm step of the supporter-only actions, such as Edit, Delete and Settings. While the supporter lock
 * is on, the code replaces the question; an action with `isDestructive` asks for the code and then the question.
 */
export function useSupporterConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const { confirmAction } = useDialogs();
  const requestSupporterAccess = useSupporterAccess();
  const isLocked = useSetting("supporterCode") !== null;

  return async (options) => {
    if (isLocked && !(await requestSupporterAccess())) {
      return false;
    }
    const needsConfirmation = !isLocked || options.isDestructive;
    return !needsConfirmation || (await confirmAction(options)) === true;
  };
}
