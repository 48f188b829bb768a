import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import type { ColorToken } from "@/domain/theme";
import { useWindowClass } from "@/hooks/use-window-class";
import { mergeClassNames } from "@/utils/merge-class-names";
import { AppText } from "./app-text";
import { BasePressable, type BasePressableProps } from "./base-pressable";
import { Icon } from "./icon";
import type { IconName } from "./icon-glyphs";

const getButtonClassName = cva("flex-row items-center justify-center gap-2 rounded-card border-continuous", {
  variants: {
    variant: {
      primary: "bg-primary",
      secondary: "border border-border bg-card",
      tinted: "border border-primary/15 bg-primary-tint",
      subtle: "bg-background",
      plain: "",
      destructive: "bg-destructive",
      disabled: "bg-surface opacity-60",
    },
    size: {
      /** Header actions and suggestions. */
      pill: "min-h-12 min-w-12 gap-1.5 rounded-3xl px-3.5 py-1",
      /** Actions inside a card. */
      small: "min-h-12 min-w-12 gap-1 rounded-tile px-2 py-1",
      medium: "min-h-14 px-3 py-1.5",
      large: "min-h-16 px-3 py-2",
      /** The full-width main action of the viewer and the games. */
      main: "min-h-18 px-3 py-2",
      /** The icon above the word. */
      stacked: "min-h-18 flex-col gap-0.5 px-0.5 py-1.5",
    },
    isNarrow: { true: "", false: "" },
  },
  compoundVariants: [
    { isNarrow: true, size: ["main", "stacked"], className: "min-h-16" },
    { isNarrow: true, size: ["pill", "medium", "large"], className: "gap-1 px-2.5" },
  ],
});

const CONTENT_COLORS = {
  primary: "on-accent",
  secondary: "foreground",
  tinted: "primary",
  subtle: "foreground",
  plain: "foreground",
  destructive: "on-accent",
} satisfies Record<string, ColorToken>;

interface ButtonProps extends Omit<BasePressableProps, "children"> {
  icon?: IconName;
  variant?: keyof typeof CONTENT_COLORS;
  size?: "pill" | "small" | "medium" | "large" | "main" | "stacked";
  /** Overrides the variant's colour of the icon and the word. */
  contentColor?: ColorToken;
  /** Defaults to `label`, and must start with it. For buttons that repeat on a screen: "More: Making jam". */
  accessibleName?: string;
}

export function Button({
  label,
  accessibleName,
  icon,
  variant = "secondary",
  size = "large",
  contentColor,
  className,
  disabled,
  ...pressableProps
}: ButtonProps): ReactNode {
  const { isNarrow } = useWindowClass();
  const color = disabled ? "muted" : (contentColor ?? CONTENT_COLORS[variant]);
  const hasLargeText = size === "main" || (size === "large" && !isNarrow);
  const isStacked = size === "stacked";

  return (
    <BasePressable
      label={accessibleName ?? label}
      disabled={disabled}
      className={mergeClassNames(
        getButtonClassName({ variant: disabled ? "disabled" : variant, size, isNarrow }),
        className,
      )}
      {...pressableProps}
    >
      {icon && <Icon name={icon} color={color} size={isStacked ? 28 : 24} />}
      <AppText
        variant={hasLargeText ? "subheading" : "label"}
        color={color}
        className="shrink text-center"
        numberOfLines={isStacked ? label.split(" ").length : undefined}
        adjustsFontSizeToFit={isStacked}
      >
        {label}
      </AppText>
    </BasePressable>
  );
}
