import { type ReactNode, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { useTheme } from "@/store/theme";
import { mergeClassNames } from "@/utils/merge-class-names";
import { MAX_FONT_SIZE_MULTIPLIER, useTextStyle } from "./app-text";

interface TextFieldProps extends TextInputProps {
  /** The accessible name. The caller shows the visible label. */
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  leading,
  trailing,
  multiline,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { fontFamily, fontSize } = useTextStyle("body");
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={mergeClassNames(
        "flex-row items-center rounded-2xl border-continuous bg-card",
        isFocused ? "border-2 border-primary" : "border border-outline p-px",
      )}
    >
      {leading !== undefined && <View className="-mr-1 pl-4">{leading}</View>}
      <TextInput
        aria-label={label}
        multiline={multiline}
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
        placeholderTextColor={colors.muted}
        textAlignVertical={multiline ? "top" : "center"}
        className={mergeClassNames("min-h-14 min-w-0 flex-1 px-3.5 py-3", multiline && "min-h-22")}
        style={{ fontFamily, fontSize, color: colors.foreground, outlineWidth: 0, outlineStyle: "solid" }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
