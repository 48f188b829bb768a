import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, type TextVariant } from "./app-text";

interface RowTextProps {
  label: string;
  description?: string;
  labelVariant?: TextVariant;
}

/** The text of a row in a Card. It takes the row's free width. */
export function RowText({ label, description, labelVariant = "label" }: RowTextProps): ReactNode {
  return (
    <View className="flex-1">
      <AppText variant={labelVariant}>{label}</AppText>
      {description !== undefined && (
        <AppText variant="detail" color="muted">
          {description}
        </AppText>
      )}
    </View>
  );
}
