import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { SegmentedControl } from "@/components/ui/segmented-control";

interface SegmentedRowProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

/** A row of a Card. Each option's accessible name starts with `label`: "Text size XL". */
export function SegmentedRow<Value>({ label, options, ...controlProps }: SegmentedRowProps<Value>): ReactNode {
  return (
    <View className="gap-2 p-3.5">
      <AppText variant="label">{label}</AppText>
      <SegmentedControl
        label={label}
        options={options.map((option) => ({ ...option, accessibleName: `${label} ${option.label}` }))}
        {...controlProps}
      />
    </View>
  );
}
