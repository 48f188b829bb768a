import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";

function formatToday(): string {
  const today = new Date();
  // One format with all three parts has a comma on some systems.
  const weekday = today.toLocaleDateString("en-GB", { weekday: "long" });
  return `${weekday} ${today.toLocaleDateString("en-GB", { day: "numeric", month: "long" })}`;
}

export function TitleSuggestions({ onChoose }: { onChoose: (title: string) => void }): ReactNode {
  const [today] = useState(formatToday);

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
