import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import type { ItemContent } from "@/domain/story";
import type { PlaybackRequest, PlaybackResult } from "@/services/playback-service";
import { useServices } from "@/store/services";
import { useToast } from "@/store/toast";
import { useObservableSelector } from "@/store/use-observable";

const FAILURE_MESSAGE = "No sound.";
const SPEECH_ADVICE = "Check the volume, and the text-to-speech voice in the phone's settings.";
const RECORDING_ADVICE = "The recording cannot be played. Please record it again.";

interface Playback {
  /** Plays the recording, or else speaks the caption. The sound id is the item's id. */
  playItem(item: ItemContent): Promise<PlaybackResult>;
  /** The sound id is `text`. */
  speakText(text: string): Promise<PlaybackResult>;
  /** Plays the file at an absolute URI, which is also the sound id. */
  playFile(fileUri: string): Promise<PlaybackResult>;
  stopPlayback(): void;
}

/** Reports failures in a toast, and stops the caller's sound when it unmounts or its screen loses focus. */
export function usePlayback(): Playback {
  const { mediaStore, playbackService } = useServices();
  const { showToast, dismissToast } = useToast();
  const lastRequestRef = useRef<PlaybackRequest | null>(null);

  useFocusEffect(
    useCallback(
      () => () => {
        if (playbackService.activeRequest.getValue() === lastRequestRef.current) {
          playbackService.stopPlayback();
        }
      },
      [playbackService],
    ),
  );

  async function playSound(request: PlaybackRequest): Promise<PlaybackResult> {
    lastRequestRef.current = request;
    const result = await playbackService.playSound(request);
    const hasText = request.text.trim() !== "";
    if (result === "finished") {
      dismissToast(FAILURE_MESSAGE);
    } else if (result !== "stopped" && (hasText || request.fileUri !== null)) {
      showToast({ tone: "error", message: `${FAILURE_MESSAGE} ${hasText ? SPEECH_ADVICE : RECORDING_ADVICE}` });
    }
    return result;
  }

  return {
    playItem: ({ id, audioUri, caption }) =>
      playSound({ soundId: id, fileUri: audioUri === null ? null : mediaStore.resolveUri(audioUri), text: caption }),
    speakText: (text) => playSound({ soundId: text, fileUri: null, text }),
    playFile: (fileUri) => playSound({ soundId: fileUri, fileUri, text: "" }),
    stopPlayback: playbackService.stopPlayback,
  };
}

/** Whether the sound with `soundId` is playing. Without `soundId`, whether any sound is. */
export function useIsPlaying(soundId?: string): boolean {
  return useObservableSelector(
    useServices().playbackService.activeRequest,
    (request) => request !== null && (soundId === undefined || request.soundId === soundId),
  );
}
