import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { listCaptionWords, resolveTargetWord } from "@/domain/caption";
import { useDraftItem } from "@/store/draft";
import { WordChip } from "./word-chip";

export function TargetWordCard({ itemId }: { itemId: string }): ReactNode {
  const caption = useDraftItem(itemId, (item) => item.caption);
  const targetWord = useDraftItem(itemId, (item) => resolveTargetWord(item.caption, item.targetWord));
  const words = [...new Set(listCaptionWords(caption))];

  if (words.length === 0) {
    return null;
  }
  return (
    <Card className="gap-2.5 px-3.5 py-3">
      <View>
        <AppText variant="label">Word to practise</AppText>
        <AppText variant="detail" color="muted">
          Tap a word for “Name it”.
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {/* The index keeps the chip of a word that is being typed mounted. */}
        {words.map((word, index) => (
          <WordChip key={index} itemId={itemId} word={word} isSelected={word === targetWord} />
        ))}
      </View>
    </Card>
  );
}
