import type { SpeechSynthesizer } from "@/platform/speech-synthesizer";

function listLocalVoices(): SpeechSynthesisVoice[] {
  return speechSynthesis.getVoices().filter((voice) => voice.localService);
}

// Browsers start loading their voices at the first request for them.
listLocalVoices();

export const speechSynthesizer: SpeechSynthesizer = {
  listVoices: async () =>
    listLocalVoices().map((voice) => ({ id: voice.voiceURI, name: voice.name, language: voice.lang })),
  speakUtterance({ text, rate, voiceId }, listener) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.rate = rate;
    utterance.voice = listLocalVoices().find((voice) => voice.voiceURI === voiceId) ?? null;
    utterance.onstart = () => listener("started");
    utterance.onend = () => listener("finished");
    utterance.onerror = () => listener("failed");
    speechSynthesis.speak(utterance);
  },
  stopSpeech: () => speechSynthesis.cancel(),
};
