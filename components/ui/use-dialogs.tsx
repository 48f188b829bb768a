import type { ReactNode } from "react";
import { useWindowClass } from "@/hooks/use-window-class";
import { ActionSheet, type ActionSheetOptions } from "./action-sheet";
import { Button } from "./button";
import { ButtonRow } from "./button-row";
import { Dialog } from "./dialog";
import { IconChip } from "./icon-chip";
import type { IconName } from "./icon-glyphs";
import { useOverlay } from "./overlay-provider";

export interface ConfirmationOptions {
  /** Shown above the title and on the confirming button. */
  icon: IconName;
  /** Replaces the icon above the title. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  confirmLabel: string;
  /** The safe answer, which is the prominent button. */
  cancelLabel: string;
  cancelIcon?: IconName;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves with true for the confirming button, false for the cancelling one, and null for a dismissal. */
  confirmAction(options: ConfirmationOptions): Promise<boolean | null>;
  /** Opens a bottom sheet, and resolves with the chosen action's value, or null, after it has closed. */
  chooseAction<Value>(options: ActionSheetOptions<Value>): Promise<Value | null>;
}

export function useDialogs(): Dialogs {
  const showOverlay = useOverlay();
  const buttonClassName = useWindowClass().hasSideColumn ? "grow" : "w-full";

  function confirmAction(options: ConfirmationOptions): Promise<boolean | null> {
    const { icon, illustration, title, message, confirmLabel, cancelLabel, cancelIcon, isDestructive } = options;
    const tone = isDestructive ? "destructive" : undefined;
    return showOverlay<boolean>((close) => (
      <Dialog
        illustration={illustration ?? <IconChip icon={icon} tone={tone} />}
        title={title}
        message={message}
        onDismiss={() => close(null)}
      >
        <ButtonRow>
          <Button
            label={confirmLabel}
            icon={icon}
            contentColor={tone}
            className={buttonClassName}
            onPress={() => close(true)}
          />
          <Button
            label={cancelLabel}
            icon={cancelIcon ?? "close"}
            variant="primary"
            className={buttonClassName}
            onPress={() => close(false)}
          />
        </ButtonRow>
      </Dialog>
    ));
  }

  function chooseAction<Value>(options: ActionSheetOptions<Value>): Promise<Value | null> {
    return showOverlay<Value>((close) => <ActionSheet {...options} onClose={close} />);
  }

  return { confirmAction, chooseAction };
}
