import type { ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { StoryImage } from "@/components/story/story-image";
import { Button } from "@/components/ui/button";
import { useDialogs } from "@/components/ui/use-dialogs";
import { moveItem, removeItem } from "@/domain/draft";
import { useDraftUpdates } from "@/hooks/editor/use-draft-updates";
import { useDraftPicture } from "@/store/draft";

const BUTTON_STYLE = { variant: "subtle", size: "small", className: "grow gap-0.5 px-1" } as const;

interface PictureRowActionsProps {
  itemId: string;
  number: number;
  isLast: boolean;
}

export function PictureRowActions({ itemId, number, isLast }: PictureRowActionsProps): ReactNode {
  const picture = useDraftPicture(itemId);
  const { updateDraft } = useDraftUpdates();
  const { confirmAction } = useDialogs();

  function movePicture(offset: -1 | 1): void {
    updateDraft((draft) => moveItem(draft, itemId, offset));
    AccessibilityInfo.announceForAccessibility(`Now picture ${number + offset}`);
  }

  async function deletePicture(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: "delete",
      illustration: <StoryImage picture={picture} className="h-24 w-32 rounded-2xl" />,
      title: "Delete this picture?",
      message: "Its caption and recording go too.",
      confirmLabel: "Delete",
      cancelLabel: "Keep it",
      cancelIcon: "check",
      isDestructive: true,
    });
    if (isConfirmed) {
      updateDraft((draft) => removeItem(draft, itemId));
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...BUTTON_STYLE}
        label="Up"
        accessibleName={`Up: picture ${number}`}
        icon="arrowUp"
        disabled={number === 1}
        onPress={() => movePicture(-1)}
      />
      <Button
        {...BUTTON_STYLE}
        label="Down"
        accessibleName={`Down: picture ${number}`}
        icon="arrowDown"
        disabled={isLast}
        onPress={() => movePicture(1)}
      />
      <Button
        {...BUTTON_STYLE}
        label="Delete"
        accessibleName={`Delete: picture ${number}`}
        icon="delete"
        contentColor="destructive"
        onPress={deletePicture}
      />
    </View>
  );
}
