/** Runs in the page. Headless Chromium has no voice, so every real utterance would fail. */
export function installFakeSpeechEngine() {
  const engine = { behavior: "finish", spokenTexts: [] };
  const eventTypes = { finish: ["start", "end"], continue: ["start"], fail: ["error"] };
  window.fakeSpeechEngine = engine;
  speechSynthesis.speak = (utterance) => {
    engine.spokenTexts.push(utterance.text);
    setTimeout(() => eventTypes[engine.behavior].forEach((type) => utterance.dispatchEvent(new Event(type))), 50);
  };
}
