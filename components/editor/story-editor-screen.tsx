import { type ReactNode, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { OpenFileButton } from "@/components/transfer/open-file-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { ScreenTitle } from "@/components/ui/screen-title";
import { StatusMessage } from "@/components/ui/status-message";
import { MIN_ITEM_COUNT } from "@/domain/story";
import { useFieldScroll } from "@/hooks/use-field-scroll";
import { useDraft } from "@/store/draft";
import { useServices } from "@/store/services";
import { EditorExitGuard } from "./editor-exit-guard";
import { PictureList } from "./picture-list";
import { StoryEditorFooter } from "./story-editor-footer";
import { TitleField } from "./title-field";

export function StoryEditorScreen(): ReactNode {
  const { storyRepository } = useServices();
  const storyId = useDraft((draft) => draft.storyId);
  const itemCount = useDraft((draft) => draft.items.length);
  const [isNewStory] = useState(() => storyRepository.getStory(storyId) === undefined);
  const scrollViewRef = useRef<ScrollView>(null);
  const { onScrollViewLayout, fieldEvents } = useFieldScroll(scrollViewRef);
  /** Infinity until "Add picture" is pressed: the first pictures of a story leave its title in view. */
  const revealedItemCountRef = useRef(Infinity);

  function expectAddedPictures(): void {
    revealedItemCountRef.current = itemCount;
  }

  function revealAddedPictures(): void {
    if (itemCount > revealedItemCountRef.current) {
      revealedItemCountRef.current = itemCount;
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <Screen
      header={<ScreenHeader>{isNewStory && itemCount === 0 && <OpenFileButton />}</ScreenHeader>}
      footer={<StoryEditorFooter onAddPicture={expectAddedPictures} />}
    >
      <EditorExitGuard />
      <ScreenScrollView
        ref={scrollViewRef}
        contentContainerClassName="gap-3"
        onLayout={onScrollViewLayout}
        onContentSizeChange={revealAddedPictures}
      >
        <ScreenTitle title={isNewStory ? "New story" : "Edit story"} />
        <TitleField events={fieldEvents} />
        {itemCount === 0 ? (
          <StatusMessage
            icon="gallery"
            title={`Add ${MIN_ITEM_COUNT} or more pictures`}
            message="Take a photo, or choose some."
            className="mt-2 rounded-card border-2 border-dashed border-outline"
          />
        ) : (
          <PictureList />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
