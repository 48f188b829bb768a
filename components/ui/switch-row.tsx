import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/utils/merge-class-names";
import { BasePressable } from "./base-pressable";
import { Icon } from "./icon";
import { RowText } from "./row-text";

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** A row of a Card. The whole row is the touch target, which the platform's 31 dp switch would not be. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <BasePressable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-3"
    >
      <RowText label={label} description={description} />
      <View
        className={mergeClassNames(
          "h-8 w-13 justify-center rounded-full border-2 px-0.5",
          isOn ? "items-end border-primary bg-primary" : "items-start border-outline bg-surface",
        )}
      >
        <View
          className={mergeClassNames(
            "items-center justify-center rounded-full",
            isOn ? "size-6 bg-on-accent" : "ml-0.5 size-5 bg-outline",
          )}
        >
          {isOn && <Icon name="check" size={16} color="primary" />}
        </View>
      </View>
    </BasePressable>
  );
}
