import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useWindowClass } from "@/hooks/use-window-class";
import { SpokenInstruction } from "./spoken-instruction";

interface ActivityScreenProps {
  instruction: string;
  /** What a tap on the instruction speaks. Defaults to `instruction`. */
  spokenInstruction?: string;
  /** Text below the instruction. */
  detail?: ReactNode;
  footer: ReactNode;
  /** Fills the remaining space and sets its own 16 dp margins. */
  children: ReactNode;
}

/** The frame of every game and exercise. On a narrow phone the instruction is beside Back, to save height. */
export function ActivityScreen({
  instruction,
  spokenInstruction,
  detail,
  footer,
  children,
}: ActivityScreenProps): ReactNode {
  const { isNarrow } = useWindowClass();
  const instructionButton = (
    <SpokenInstruction instruction={instruction} spokenText={spokenInstruction ?? instruction} />
  );

  return (
    <Screen
      header={
        <View>
          <ScreenHeader>{isNarrow && <View className="flex-1">{instructionButton}</View>}</ScreenHeader>
          <View className="-mt-1.5 px-4">
            {!isNarrow && instructionButton}
            {detail !== undefined && (
              <AppText variant={isNarrow ? "detail" : "body"} color="muted" className={isNarrow ? "" : "-mt-1 pb-1.5"}>
                {detail}
              </AppText>
            )}
          </View>
        </View>
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
