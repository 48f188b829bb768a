import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, useFontScale, useTextStyle } from "@/components/ui/app-text";
import type { Palette } from "@/domain/palettes";
import { useSettingsUpdate } from "@/hooks/settings/use-settings-update";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { useSetting } from "@/store/settings";
import { ColorSwatch } from "./color-swatch";

const COLUMN_COUNTS = [10, 5, 4, 3];
const MIN_COLUMN_COUNT = 2;
/** The width of the longest colour name and a gap, as a multiple of the font size. */
const NAME_WIDTH_RATIO = 3.5;

interface PaletteRowProps {
  label: string;
  settingName: "backgroundColor" | "textColor" | "frameColor";
  palette: Palette;
}

/** A row of a Card, with as many columns of swatches as their names allow. */
export function PaletteRow({ label, settingName, palette }: PaletteRowProps): ReactNode {
  const selectedColor = useSetting(settingName);
  const updateSettings = useSettingsUpdate();
  const { width, onLayout } = useMeasuredSize();
  const minCellWidth = useTextStyle("detail").fontSize * useFontScale() * NAME_WIDTH_RATIO;
  const columnCount = COLUMN_COUNTS.find((count) => count * minCellWidth <= width) ?? MIN_COLUMN_COUNT;

  return (
    <View className="gap-2 px-2.5 py-3.5">
      <AppText variant="label" className="px-1">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={`${label} colour`} className="flex-row flex-wrap gap-y-2" onLayout={onLayout}>
        {Object.entries(palette).map(([name, color]) => (
          // The 0.1% of slack keeps Yoga's rounding from wrapping the last cell of a row.
          <View key={name} style={{ width: `${99.9 / columnCount}%` }}>
            <ColorSwatch
              name={name}
              accessibleName={`${name} ${label.toLowerCase()}`}
              color={color}
              isSelected={color === selectedColor}
              onPress={() => updateSettings({ [settingName]: color })}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
