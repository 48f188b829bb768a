import type { AudioRecorder, PermissionStatus } from "@/platform/audio-recorder";
import { writeCacheBlob } from "./file-store";

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: "microphone" });
  return state === "prompt" ? "undetermined" : state;
}

function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function readLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.min(1, Math.sqrt(Math.max(...samples.map(Math.abs))));
}

export const audioRecorder: AudioRecorder = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === "granted") {
      return "granted";
    }
    try {
      closeStream(await navigator.mediaDevices.getUserMedia({ audio: true }));
      return "granted";
    } catch {
      return "denied";
    }
  },
  async startRecording() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const audioContext = new AudioContext();
    const analyser = audioContext.createAnalyser();
    audioContext.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream);
    const recording = new Promise<Blob>((resolve) => {
      recorder.addEventListener("dataavailable", (event) => resolve(event.data));
    });
    recorder.start();
    const startTimeMs = performance.now();

    return {
      getStatus: () => ({
        isRecording: recorder.state === "recording",
        durationMs: Math.round(performance.now() - startTimeMs),
        level: readLevel(analyser),
      }),
      async stopRecording() {
        recorder.stop();
        closeStream(stream);
        void audioContext.close();
        const blob = await recording;
        return writeCacheBlob(blob, blob.type.includes("mp4") ? "m4a" : "webm");
      },
    };
  },
};
