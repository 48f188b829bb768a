import { useEffect, useRef, useState } from "react";
import { createTemporaryUri } from "@/services/temporary-files";
import { usePlatform } from "@/store/services";
import { getFileExtension } from "@/utils/get-file-extension";
import { ignoreError } from "@/utils/ignore-error";
import { useRecording } from "@/hooks/use-recording";

export interface AttemptRecording {
  /** The absolute URI of the latest attempt. */
  attemptUri: string | null;
  isRecording: boolean;
  isMicrophoneDenied: boolean;
  /** Replaces the previous attempt, unless nothing was recorded. */
  recordAttempt(): Promise<void>;
  stopRecording(): void;
  discardAttempt(): void;
}

/** The user's own try at a sentence. It never enters the media store, and is deleted when the caller unmounts. */
export function useAttemptRecording(): AttemptRecording {
  const platform = usePlatform();
  const { fileStore } = platform;
  const { recordAudio, ...recording } = useRecording();
  const [attemptUri, setAttemptUri] = useState<string | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (attemptUri !== null) {
      return () => void fileStore.deleteFile(attemptUri).catch(ignoreError);
    }
  }, [attemptUri, fileStore]);

  // The next launch empties the temporary directory, which covers a process that ends during the exercise.
  function moveToTemporaryDirectory(fileUri: string): Promise<string> {
    const temporaryUri = createTemporaryUri(platform, `attempt.${getFileExtension(fileUri)}`);
    return fileStore.moveFile(fileUri, temporaryUri).then(
      () => temporaryUri,
      () => fileUri,
    );
  }

  async function recordAttempt(): Promise<void> {
    const audio = await recordAudio();
    if (audio === null) {
      return;
    }
    const fileUri = await moveToTemporaryDirectory(audio.fileUri);
    if (isMountedRef.current) {
      setAttemptUri(fileUri);
    } else {
      await fileStore.deleteFile(fileUri).catch(ignoreError);
    }
  }

  return { ...recording, attemptUri, recordAttempt, discardAttempt: () => setAttemptUri(null) };
}
