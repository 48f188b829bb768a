import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SwitchRow } from "@/components/ui/switch-row";
import type { GameOptions } from "@/domain/games/game-options";

const ROUND_LENGTH_OPTIONS = [
  { value: "3", label: "3", accessibleName: "3 pictures" },
  { value: "4", label: "4", accessibleName: "4 pictures" },
  { value: "all", label: "All", accessibleName: "All pictures" },
] as const;

interface GameOptionsCardProps {
  options: GameOptions;
  onChange: (options: GameOptions) => void;
}

export function GameOptionsCard({ options, onChange }: GameOptionsCardProps): ReactNode {
  return (
    <Card>
      <SwitchRow
        label="See the story first"
        isOn={options.firstStep === "study"}
        onChange={(isOn) => onChange({ ...options, firstStep: isOn ? "study" : "play" })}
      />
      <View className="mx-3.5 flex-row flex-wrap items-center gap-x-3 gap-y-1 border-t border-border py-2.5">
        <AppText variant="label" className="grow">
          Pictures
        </AppText>
        <View className="min-w-40 grow">
          <SegmentedControl
            label="Pictures in a round"
            options={ROUND_LENGTH_OPTIONS}
            selectedValue={options.roundLength}
            onChange={(roundLength) => onChange({ ...options, roundLength })}
          />
        </View>
      </View>
    </Card>
  );
}
