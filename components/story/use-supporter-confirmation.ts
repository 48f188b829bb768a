import { type ConfirmationOptions, useDialogs } from "@/components/ui/use-dialogs";

/** Returns the confirm step of the supporter-only actions: Edit, Delete and Settings. */
export function useSupporterConfirmation(): (options: ConfirmationOptions) => Promise<boolean> {
  const { confirmAction } = useDialogs();

  return async (options) => (await confirmAction(options)) === true;
}
