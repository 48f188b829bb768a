import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";

interface OptionCardProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; description: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

/** An exercise's difficulty, on its story choice screen. */
export function OptionCard<Value>({ title, options, selectedValue, onChange }: OptionCardProps<Value>): ReactNode {
  return (
    <Section title={title}>
      <Card className="gap-2 p-2.5">
        <SegmentedControl label={title} options={options} selectedValue={selectedValue} onChange={onChange} />
        <AppText variant="detail" color="muted" className="px-1">
          {options.find((option) => option.value === selectedValue)?.description}
        </AppText>
      </Card>
    </Section>
  );
}
