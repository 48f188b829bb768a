import dayjs from "dayjs";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { useWindowClass } from "@/hooks/use-window-class";

export function TitleSuggestions({ onChoose }: { onChoose: (title: string) => void }): ReactNode {
  const [currentDate] = useState(() => dayjs());
  const { isNarrow } = useWindowClass();
  const today = currentDate.format(isNarrow ? "D MMMM" : "dddd D MMMM");

  return (
    <View className="flex-row flex-wrap gap-2 pt-1">
      <Button
        label={today}
        icon="calendar"
        size="pill"
        accessibilityHint="Sets the title"
        onPress={() => onChoose(today)}
      />
      <Button label="My day" size="pill" accessibilityHint="Sets the title" onPress={() => onChoose("My day")} />
    </View>
  );
}
