import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { Icon } from "@/components/ui/icon";
import { useTheme } from "@/store/theme";
import type { Activity } from "./activities";

/** An activity in the hub of a tablet, where a row of the phone's size would leave most of the screen empty. */
export function ActivityTile({ activity, onPress }: { activity: Activity; onPress: () => void }): ReactNode {
  const { title, description, icon, tone } = activity;
  const { colors } = useTheme();

  return (
    <BasePressable label={title} accessibilityHint={description} onPress={onPress} className="grow p-2.5">
      <View
        className="aspect-4/3 w-full items-center justify-center rounded-tile border-continuous"
        style={{ backgroundColor: colors[`${tone}-tint`] }}
      >
        <Icon name={icon} size={96} color={tone} />
      </View>
      <View className="px-1.5 pt-3 pb-1.5">
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="detail" color="muted">
          {description}
        </AppText>
      </View>
    </BasePressable>
  );
}
