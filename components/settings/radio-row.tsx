import type { ReactNode } from "react";
import { BasePressable } from "@/components/ui/base-pressable";
import { RadioMark } from "@/components/ui/radio-mark";
import { RowText } from "@/components/ui/row-text";

interface RadioRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option in a Card. */
export function RadioRow({ label, description, isSelected, onPress }: RadioRowProps): ReactNode {
  return (
    <BasePressable
      role="radio"
      label={description === undefined ? label : `${label}, ${description}`}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <RadioMark isSelected={isSelected} />
      <RowText label={label} description={description} />
    </BasePressable>
  );
}
