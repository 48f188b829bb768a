import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import type { RecordingResult } from "@/services/recording-service";
import { useServices } from "@/store/services";
import { useToast } from "@/store/toast";
import { useObservable } from "@/store/use-observable";
import { ignoreError } from "@/utils/ignore-error";

const FAILURE_MESSAGE = "Nothing was recorded.";

type RecordedAudio = Extract<RecordingResult, { status: "recorded" }>;

interface Recording {
  isRecording: boolean;
  isMicrophoneDenied: boolean;
  /** Resolves when the recording ends: with its cache file, or with null after the user was told why there is none. */
  recordAudio(): Promise<RecordedAudio | null>;
  stopRecording(): void;
}

/** Tracks the microphone permission, and ends the recording when the caller unmounts or its screen loses focus. */
export function useRecording(): Recording {
  const { platform, recordingService } = useServices();
  const { showToast, dismissToast } = useToast();
  const isRecording = useObservable(recordingService.isRecording);
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);

  useEffect(() => {
    function readPermission(): void {
      platform.audioRecorder.getPermission().then((status) => setIsMicrophoneDenied(status === "denied"), ignoreError);
    }
    readPermission();
    return platform.appLifecycle.addListener((isActive) => {
      if (isActive) {
        readPermission();
      }
    });
  }, [platform]);

  useFocusEffect(useCallback(() => recordingService.stopRecording, [recordingService]));

  async function recordAudio(): Promise<RecordedAudio | null> {
    const result = await recordingService.recordAudio();
    switch (result.status) {
      case "recorded":
        dismissToast(FAILURE_MESSAGE);
        return result;
      case "denied":
        setIsMicrophoneDenied(true);
        return null;
      case "tooShort":
        showToast({ tone: "info", message: `${FAILURE_MESSAGE} That was too short. Speak a little longer.` });
        return null;
      case "failed":
        showToast({
          tone: "error",
          message: `${FAILURE_MESSAGE} The microphone may be in use, or the phone's storage may be full.`,
        });
        return null;
    }
  }

  return { isRecording, isMicrophoneDenied, recordAudio, stopRecording: recordingService.stopRecording };
}
