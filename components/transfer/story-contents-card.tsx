import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { ItemContent } from "@/domain/story";
import { ThumbnailGrid } from "./thumbnail-grid";
import { describeItems, formatFileSize } from "./transfer-text";

interface StoryContentsCardProps {
  title: string;
  items: readonly ItemContent[];
  fileByteCount?: number;
}

export function StoryContentsCard({ title, items, fileByteCount }: StoryContentsCardProps): ReactNode {
  const sizeSuffix = fileByteCount === undefined ? "" : `, ${formatFileSize(fileByteCount)}`;

  return (
    <Card className="gap-3 p-3.5">
      <View>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="detail" color="muted">
          {describeItems(items) + sizeSuffix}
        </AppText>
      </View>
      <ThumbnailGrid items={items} isNumbered />
    </Card>
  );
}
