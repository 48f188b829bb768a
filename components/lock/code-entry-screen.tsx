import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { IconChip } from "@/components/ui/icon-chip";
import { Screen } from "@/components/ui/screen";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { SUPPORTER_CODE_LENGTH } from "@/domain/supporter-lock";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useWindowClass } from "@/hooks/use-window-class";
import { CodeDots } from "./code-dots";
import { Keypad } from "./keypad";

interface CodeEntryScreenProps {
  header: ReactNode;
  title: string;
  message: string;
  /** Replaces `message` while no digit is entered. */
  errorMessage: string | null;
  codeLength?: number;
  /** Called at the last digit, which also clears the entry. */
  onSubmit: (code: string) => void;
  /** Shown above the dots. */
  children?: ReactNode;
}

export function CodeEntryScreen({
  header,
  title,
  message,
  errorMessage,
  codeLength = SUPPORTER_CODE_LENGTH,
  onSubmit,
  children,
}: CodeEntryScreenProps): ReactNode {
  const { isNarrow, isTablet } = useWindowClass();
  const [digits, setDigits] = useState("");
  const visibleError = digits === "" ? errorMessage : null;
  useAnnouncement(title);
  useAnnouncement(visibleError);

  function appendDigit(digit: string): void {
    const code = digits + digit;
    if (code.length < codeLength) {
      setDigits(code);
    } else {
      setDigits("");
      onSubmit(code);
    }
  }

  const keypad = <Keypad onDigit={appendDigit} onErase={() => setDigits(digits.slice(0, -1))} />;

  return (
    <Screen header={header} footer={!isTablet && keypad}>
      <ScreenScrollView contentContainerClassName="justify-center gap-8 py-0">
        <View className="items-center gap-2">
          {!isNarrow && <IconChip icon="lock" tone={visibleError === null ? "primary" : "destructive"} />}
          <AppText role="heading" variant="heading" className="text-center">
            {title}
          </AppText>
          <AppText variant="detail" color={visibleError === null ? "muted" : "destructive"} className="text-center">
            {visibleError ?? message}
          </AppText>
          {children}
          <CodeDots enteredCount={digits.length} codeLength={codeLength} />
        </View>
        {isTablet && keypad}
      </ScreenScrollView>
    </Screen>
  );
}
