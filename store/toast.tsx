import { createContext, type ReactNode, use, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useRequiredContext } from "./use-required-context";

interface Toast {
  tone: "error" | "info" | "success";
  message: string;
}

interface ToastActions {
  /** Replaces the current toast. A toast never times out. */
  showToast(toast: Toast): void;
  /** With `messagePrefix`, dismisses the toast only when its message starts with that text. */
  dismissToast(messagePrefix?: string): void;
}

const CurrentToastContext = createContext<Toast | null>(null);
const ToastActionsContext = createContext<ToastActions | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [currentToast, setCurrentToast] = useState<Toast | null>(null);
  const [actions] = useState<ToastActions>(() => ({
    showToast(toast) {
      setCurrentToast(toast);
      AccessibilityInfo.announceForAccessibility(toast.message);
    },
    dismissToast(messagePrefix = "") {
      setCurrentToast((toast) => (toast?.message.startsWith(messagePrefix) ? null : toast));
    },
  }));

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={currentToast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ToastActionsContext, "ToastProvider");
}

export function useCurrentToast(): Toast | null {
  return use(CurrentToastContext);
}
