import { type ReactNode, useRef, useState } from "react";
import { type ScrollView, View } from "react-native";
import { OpenFileButton } from "@/components/transfer/open-file-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenTitle } from "@/components/ui/screen-title";
import { useFieldScroll } from "@/hooks/editor/use-field-scroll";
import { useWindowClass } from "@/hooks/use-window-class";
import { useDraft } from "@/store/draft";
import { useServices } from "@/store/services";
import { useObservableSelector } from "@/store/use-observable";
import { EditorExitGuard } from "./editor-exit-guard";
import { EditorScrollView } from "./editor-scroll-view";
import { EmptyStory } from "./empty-story";
import { PictureList } from "./picture-list";
import { StoryEditorFooter } from "./story-editor-footer";
import { TitleField } from "./title-field";

export function StoryEditorScreen(): ReactNode {
  const { draftTasks, storyRepository } = useServices();
  const storyId = useDraft((draft) => draft.storyId);
  const itemCount = useDraft((draft) => draft.items.length);
  const [isNewStory] = useState(() => storyRepository.getStory(storyId) === undefined);
  // Opening a file ends the draft, and with it a first photo that is not stored yet.
  const canOpenFile = useObservableSelector(draftTasks.isBusy, (isBusy) => isNewStory && itemCount === 0 && !isBusy);
  const scrollViewRef = useRef<ScrollView>(null);
  const { onScrollViewLayout, fieldEvents } = useFieldScroll(scrollViewRef);
  /** Infinity until "Add picture" is pressed: the first pictures of a story leave its title in view. */
  const revealedItemCountRef = useRef(Infinity);
  const { hasSideColumn } = useWindowClass();
  const title = <ScreenTitle title={isNewStory ? "New story" : "Edit story"} />;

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
      header={
        <>
          <ScreenHeader>{canOpenFile && <OpenFileButton />}</ScreenHeader>
          {hasSideColumn && <View className="px-4 pt-1">{title}</View>}
        </>
      }
      footer={<StoryEditorFooter onAddPicture={expectAddedPictures} />}
    >
      <EditorExitGuard />
      <EditorScrollView ref={scrollViewRef} onLayout={onScrollViewLayout} onContentSizeChange={revealAddedPictures}>
        {!hasSideColumn && title}
        <TitleField events={fieldEvents} />
        {itemCount === 0 ? <EmptyStory /> : <PictureList />}
      </EditorScrollView>
    </Screen>
  );
}
