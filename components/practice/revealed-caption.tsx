import type { ReactNode } from "react";
import { CaptionText } from "@/components/story/caption-text";
import type { ItemContent } from "@/domain/story";
import { useCueSize } from "./use-cue-size";

export function RevealedCaption({ item }: { item: Pick<ItemContent, "caption" | "targetWord"> }): ReactNode {
  return <CaptionText item={item} size={useCueSize(item.caption)} className="text-center" />;
}
