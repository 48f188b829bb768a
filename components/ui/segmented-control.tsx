import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClassNames } from "@/utils/merge-class-names";
import { AppText } from "./app-text";
import { BasePressable } from "./base-pressable";

interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string;
  /** `accessibleName` defaults to `label`; set it where two groups on a screen have the same labels. */
  options: readonly { value: Value; label: string; accessibleName?: string }[];
  selectedValue: Value;
  onChange: (value: Value) => unknown;
  optionRole?: "radio" | "tab";
}

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onChange,
  optionRole = "radio",
}: SegmentedControlProps<Value>): ReactNode {
  const isTabList = optionRole === "tab";

  return (
    <View
      role={isTabList ? "tablist" : "radiogroup"}
      aria-label={label}
      className="flex-row flex-wrap rounded-2xl border-continuous bg-surface p-0.75"
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <BasePressable
            key={option.label}
            role={optionRole}
            label={option.accessibleName ?? option.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              "min-h-12 min-w-12 grow items-center justify-center rounded-tile border-continuous px-1.5",
              isSelected && "bg-primary",
            )}
          >
            <AppText variant="label" color={isSelected ? "on-accent" : "foreground"}>
              {option.label}
            </AppText>
          </BasePressable>
        );
      })}
    </View>
  );
}
