import type { ReactNode } from "react";
import { type TextInputProps, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { TextField } from "@/components/ui/text-field";
import { truncateText } from "@/domain/story";
import type { FieldEvents } from "@/hooks/editor/use-field-scroll";

interface LabelledFieldProps extends TextInputProps {
  label: string;
  value: string;
  maxLength: number;
  showsCounter: boolean;
  events: FieldEvents;
  onChangeText: (text: string) => void;
  /** Shown below the field. */
  children?: ReactNode;
}

export function LabelledField(props: LabelledFieldProps): ReactNode {
  const { label, value, maxLength, showsCounter, events, onChangeText, children, ...inputProps } = props;

  return (
    <View className="gap-1.5" onLayout={events.onLayout}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-1">
        <AppText aria-hidden variant="label" color="muted">
          {label}
        </AppText>
        {showsCounter && <AppText variant="detail" color="muted">{`${value.length} of ${maxLength}`}</AppText>}
      </View>
      <TextField
        label={label}
        value={value}
        maxLength={maxLength}
        onChangeText={(text) => onChangeText(truncateText(text, maxLength))}
        onFocus={events.onFocus}
        onBlur={events.onBlur}
        {...inputProps}
      />
      {children}
    </View>
  );
}
