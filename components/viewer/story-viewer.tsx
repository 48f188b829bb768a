import { type ReactNode, useState } from "react";
import { useEditorEntry } from "@/components/story/use-editor-entry";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { Screen } from "@/components/ui/screen";
import type { Story } from "@/domain/story";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useStoryViewer } from "@/hooks/viewer/use-story-viewer";
import { useSetting } from "@/store/settings";
import { AutoPagingArea } from "./auto-paging-area";
import { PagingControls } from "./paging-controls";
import { StoryOverview } from "./story-overview";
import { StoryPager } from "./story-pager";
import { TalkPanel } from "./talk-panel";
import { ViewerHeader } from "./viewer-header";

type ViewerMode = "paging" | "answers" | "card" | "overview";

export function StoryViewer({ story }: { story: Story }): ReactNode {
  const { index, playbackFailure, turnPage, playPicture } = useStoryViewer(story);
  const { editStory } = useEditorEntry();
  const [mode, setMode] = useState<ViewerMode>("paging");
  const [isPaused, setIsPaused] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const { items, title } = story;
  const hasAutoPaging = useSetting("autoPage");
  const isOverview = mode === "overview";

  useAnnouncement(isOverview ? null : `Picture ${index + 1} of ${items.length}`);

  function replacePicture(): Promise<void> {
    setIsPaused(true);
    setMode("paging");
    return editStory(story);
  }

  const footer = !isOverview && (
    <DoubleTapGuard actionId={mode}>
      {mode === "paging" ? (
        <PagingControls
          index={index}
          pageCount={items.length}
          hasAutoPaging={hasAutoPaging}
          isPaused={isPaused}
          onPausedChange={setIsPaused}
          onIndexChange={turnPage}
          onListen={() => playPicture(index)}
          onTalk={() => setMode("answers")}
        />
      ) : (
        <TalkPanel
          isCardShown={mode === "card"}
          onToggleCard={() => setMode(mode === "card" ? "answers" : "card")}
          onClose={() => setMode("paging")}
        />
      )}
    </DoubleTapGuard>
  );

  return (
    <AutoPagingArea
      index={index}
      isEnabled={hasAutoPaging && !isPaused && mode === "paging" && index < items.length - 1}
      isDragging={isDragging}
      onAdvance={() => turnPage(index + 1)}
    >
      <Screen
        header={
          <ViewerHeader
            title={title}
            isOverview={isOverview}
            onToggleOverview={() => setMode(isOverview ? "paging" : "overview")}
          />
        }
        footer={footer}
      >
        {isOverview ? (
          <StoryOverview items={items} index={index} playbackFailure={playbackFailure} onPlay={playPicture} />
        ) : (
          <StoryPager
            items={items}
            index={index}
            playbackFailure={playbackFailure}
            onDraggingChange={setIsDragging}
            onIndexChange={turnPage}
            onPlay={playPicture}
            onReplace={story.isBuiltIn ? null : replacePicture}
          />
        )}
      </Screen>
    </AutoPagingArea>
  );
}
