import { useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";
import { useServices } from "@/store/services";
import { useRecording } from "@/hooks/use-recording";

export interface ItemRecording {
  isRecording: boolean;
  isMicrophoneDenied: boolean;
  /** Resolves when the recording has ended and is stored or reported. */
  startRecording(): Promise<void>;
  stopRecording(): void;
}

/** Records into a draft item. However a recording ends, it is kept for the item on which it started. */
export function useItemRecording(itemId: string, startsAutomatically: boolean): ItemRecording {
  const { itemMediaEditor } = useServices();
  const { isRecording, isMicrophoneDenied, recordAudio, stopRecording } = useRecording();

  async function startRecording(): Promise<void> {
    Keyboard.dismiss();
    await itemMediaEditor.attachRecording(itemId, recordAudio());
  }

  const startAutomaticRecording = useEffectEvent(() => {
    if (startsAutomatically && !isMicrophoneDenied) {
      void startRecording();
    }
  });

  useEffect(() => {
    startAutomaticRecording();
    return stopRecording;
  }, [itemId, stopRecording]);

  return { isRecording, isMicrophoneDenied, startRecording, stopRecording };
}
