import { MAX_RECORDING_DURATION_MS } from "@/domain/story";
import type { Settings } from "@/domain/settings";
import type { AppPlatform } from "@/platform/app-platform";
import type { SoundListener } from "@/platform/sound-event";
import { createObservable, type Observable } from "@/utils/observable";

const SPEECH_RATES: Record<Settings["speechRate"], number> = { slow: 0.7, normal: 0.9, fast: 1.1 };
const START_TIMEOUT_MS = 6000;
const FILE_COMPLETION_TIMEOUT_MS = MAX_RECORDING_DURATION_MS + 10_000;
const SPEECH_BASE_TIMEOUT_MS = 5000;
/** Allows for the slow rate, and for scripts in which one character is a syllable. */
const SPEECH_TIMEOUT_PER_CHARACTER_MS = 400;

export type PlaybackResult = "finished" | "stopped" | "failed" | "timedOut";

export interface PlaybackRequest {
  /** Identifies the sound to the controls that show whether it is playing. */
  soundId: string;
  /** The absolute URI of a recording, or null. */
  fileUri: string | null;
  /** Spoken when there is no recording or when it cannot be played. */
  text: string;
}

/** Owns all sound output: at most one request plays at a time. */
export interface PlaybackService {
  activeRequest: Observable<PlaybackRequest | null>;
  /** Stops the active request first. Resolves exactly once and never rejects. */
  playSound(request: PlaybackRequest): Promise<PlaybackResult>;
  stopPlayback(): void;
}

interface SoundSource {
  start(listener: SoundListener): void;
  stop(): void;
  completionTimeoutMs: number;
}

export function createPlaybackService(
  { appLifecycle, audioPlayer, speechSynthesizer }: AppPlatform,
  settings: Observable<Settings>,
): PlaybackService {
  const activeRequest = createObservable<PlaybackRequest | null>(null);
  let stopActiveSource: (() => void) | null = null;

  function listSources({ fileUri, text }: PlaybackRequest): SoundSource[] {
    const { speechRate, voiceId } = settings.getValue();
    const sources: SoundSource[] = [];
    if (fileUri !== null) {
      sources.push({
        start: (listener) => audioPlayer.playFile(fileUri, listener),
        stop: () => audioPlayer.stopPlayback(),
        completionTimeoutMs: FILE_COMPLETION_TIMEOUT_MS,
      });
    }
    if (text.trim() !== "") {
      sources.push({
        start: (listener) =>
          speechSynthesizer.speakUtterance({ text, rate: SPEECH_RATES[speechRate], voiceId }, listener),
        stop: () => speechSynthesizer.stopSpeech(),
        completionTimeoutMs: SPEECH_BASE_TIMEOUT_MS + text.length * SPEECH_TIMEOUT_PER_CHARACTER_MS,
      });
    }
    return sources;
  }

  function playSource(source: SoundSource): Promise<PlaybackResult> {
    return new Promise((resolve) => {
      let isSettled = false;
      let timeout = setTimeout(() => settleResult("timedOut"), START_TIMEOUT_MS);

      function settleResult(result: PlaybackResult): void {
        isSettled = true;
        stopActiveSource = null;
        clearTimeout(timeout);
        if (result !== "finished") {
          source.stop();
        }
        resolve(result);
      }

      stopActiveSource = () => settleResult("stopped");
      source.start((event) => {
        if (isSettled) {
          return;
        }
        if (event === "started") {
          clearTimeout(timeout);
          timeout = setTimeout(() => settleResult("timedOut"), source.completionTimeoutMs);
        } else {
          settleResult(event === "interrupted" ? "stopped" : event);
        }
      });
    });
  }

  async function playSound(request: PlaybackRequest): Promise<PlaybackResult> {
    stopActiveSource?.();
    activeRequest.setValue(request);
    let result: PlaybackResult = "failed";
    for (const source of listSources(request)) {
      result = await playSource(source);
      if (activeRequest.getValue() !== request) {
        return "stopped";
      }
      if (result === "finished" || result === "stopped") {
        break;
      }
    }
    activeRequest.setValue(null);
    return result;
  }

  function stopPlayback(): void {
    stopActiveSource?.();
    activeRequest.setValue(null);
  }

  appLifecycle.addListener((isActive) => {
    if (!isActive) {
      stopPlayback();
    }
  });

  return { activeRequest, playSound, stopPlayback };
}
