import { useEffect, useEffectEvent, useState } from "react";
import { hasSound, type Story } from "@/domain/story";
import { usePlayback } from "@/hooks/use-playback";
import { useSetting } from "@/store/settings";

/** The latest request that produced no sound. Each failure is a new object, so each one pulses the frame. */
export interface PlaybackFailure {
  itemId: string;
}

interface StoryViewerState {
  index: number;
  playbackFailure: PlaybackFailure | null;
  /** Shows the picture at `index`. It plays only with the speakOnPageTurn setting. */
  turnPage(index: number): void;
  /** Shows the picture at `index` and plays its sound from the start. */
  playPicture(index: number): void;
}

/** The viewer's current picture and its sound. */
export function useStoryViewer({ items }: Story): StoryViewerState {
  const { playItem, stopPlayback } = usePlayback();
  const speaksOnPageTurn = useSetting("speakOnPageTurn");
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [playbackFailure, setPlaybackFailure] = useState<PlaybackFailure | null>(null);

  function startSound(index: number): void {
    void playItem(items[index]).then((result) => {
      if (result === "failed" || result === "timedOut") {
        setPlaybackFailure({ itemId: items[index].id });
      }
    });
  }

  function speakOnArrival(index: number): void {
    if (speaksOnPageTurn && hasSound(items[index])) {
      startSound(index);
    }
  }

  function selectPicture(index: number): void {
    stopPlayback();
    setSelectedIndex(index);
    setPlaybackFailure(null);
  }

  const speakFirstPicture = useEffectEvent(() => speakOnArrival(0));
  useEffect(() => speakFirstPicture(), []);

  return {
    // An edit that starts from the viewer can remove pictures.
    index: Math.min(selectedIndex, items.length - 1),
    playbackFailure,
    turnPage(index) {
      selectPicture(index);
      speakOnArrival(index);
    },
    playPicture(index) {
      selectPicture(index);
      startSound(index);
    },
  };
}
