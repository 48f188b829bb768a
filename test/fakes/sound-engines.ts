function createFakeSoundEngine() {
  let activeListener = null;

  const engine = {
    /** "start" plays until finishSound is called; "fail" reports an error; "hang" never reports an event. */
    behavior: "start",
    isPlaying: () => activeListener !== null,
    startSound(listener, behavior = engine.behavior) {
      activeListener = listener;
      if (behavior !== "hang") {
        listener(behavior === "start" ? "started" : "failed");
      }
    },
    stopSound() {
      activeListener = null;
    },
    finishSound(event = "finished") {
      const listener = activeListener;
      activeListener = null;
      listener(event);
    },
  };
  return engine;
}

export function createFakeAudioPlayer(fileStore) {
  const engine = createFakeSoundEngine();
  const playedUris = [];

  return Object.assign(engine, {
    playedUris,
    playFile(uri, listener) {
      playedUris.push(uri);
      engine.startSound(listener, fileStore.hasFile(uri) ? engine.behavior : "fail");
    },
    stopPlayback: engine.stopSound,
  });
}

export function createFakeSpeechSynthesizer() {
  const engine = createFakeSoundEngine();
  const utterances = [];
  const voices = [
    { id: "voice-en-gb", name: "British voice", language: "en-GB" },
    { id: "voice-en-us", name: "American voice", language: "en-US" },
    { id: "voice-de", name: "German voice", language: "de-DE" },
  ];

  return Object.assign(engine, {
    utterances,
    voices,
    listSpokenTexts: () => utterances.map((utterance) => utterance.text),
    listVoices: async () => [...voices],
    speakUtterance(utterance, listener) {
      utterances.push(utterance);
      engine.startSound(listener);
    },
    stopSpeech: engine.stopSound,
  });
}
