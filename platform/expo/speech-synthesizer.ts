import { getAvailableVoicesAsync, speak, stop } from "expo-speech";
import type { SoundEvent, SoundListener } from "@/platform/sound-event";
import type { SpeechSynthesizer, Utterance, Voice } from "@/platform/speech-synthesizer";
import { ignoreError } from "@/utils/ignore-error";
import { appLifecycle } from "./app-lifecycle";
import { waitWithTimeout } from "./wait-with-timeout";

const VOICE_LIST_TIMEOUT_MS = 5000;
/** Only the identifier tells Android's online voices and iOS's novelty voices, such as "Bubbles", from the rest. */
const EXCLUDED_VOICE_ID = /network|^com\.apple\.speech\.synthesis\.voice\./;

interface SpeechRequest extends Utterance {
  listener: SoundListener;
}

let activeRequest: SpeechRequest | null = null;
/** A phone can have 400 voices, and listing them again would delay each utterance. */
let cachedVoices: Voice[] | null = null;

// The user installs and removes voices outside the app.
appLifecycle.addListener(() => {
  cachedVoices = null;
});

/** On Android it resolves only after the engine has started, or has failed to. */
async function queryVoices(): Promise<Voice[]> {
  // Some Android engines speak but cannot list their voices.
  const voices = await getAvailableVoicesAsync().catch(() => []);
  cachedVoices = voices
    .filter(({ identifier }) => !EXCLUDED_VOICE_ID.test(identifier))
    .map(({ identifier, name, language }) => ({ id: identifier, name, language }));
  return cachedVoices;
}

/** Drops the events of an earlier request: iOS can report a stopped utterance as done. */
function reportEvent(request: SpeechRequest, event: SoundEvent): void {
  if (request === activeRequest) {
    request.listener(event);
  }
}

async function speakRequest(request: SpeechRequest): Promise<void> {
  // Android cannot stop an utterance that waits for the engine, and iOS emits no event for an unknown voice.
  const voices = cachedVoices ?? (await queryVoices());
  if (request !== activeRequest) {
    return;
  }
  // Utterances queue. Native calls run in order, so this ends the previous one only.
  stop().catch(ignoreError);
  speak(request.text, {
    rate: request.rate,
    voice: voices.find(({ id }) => id === request.voiceId)?.id,
    onStart: () => reportEvent(request, "started"),
    onDone: () => reportEvent(request, "finished"),
    onStopped: () => reportEvent(request, "interrupted"),
    onError: () => reportEvent(request, "failed"),
  });
}

export const speechSynthesizer: SpeechSynthesizer = {
  listVoices: async () => (await waitWithTimeout(queryVoices(), VOICE_LIST_TIMEOUT_MS)) ?? [],
  speakUtterance(utterance, listener) {
    const request = { ...utterance, listener };
    activeRequest = request;
    speakRequest(request).catch(() => reportEvent(request, "failed"));
  },
  stopSpeech() {
    activeRequest = null;
    stop().catch(ignoreError);
  },
};
