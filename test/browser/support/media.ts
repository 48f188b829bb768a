import sharp from "sharp";

/** Draws a landscape scene whose colours depend on `index`. A white border shows whether the picture is cropped. */
export function createPhotoBuffer({ index = 0, width = 1600, height = 1200 } = {}) {
  const hue = (200 + index * 47) % 360;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="hsl(${hue},55%,72%)"/>
    <circle cx="${25 + ((index * 17) % 50)}%" cy="32%" r="${Math.min(width, height) / 7}" fill="#FFF3C4"/>
    <ellipse cx="22%" cy="100%" rx="60%" ry="42%" fill="hsl(${hue + 30},35%,42%)"/>
    <ellipse cx="88%" cy="105%" rx="58%" ry="38%" fill="hsl(${hue + 50},40%,28%)"/>
    <rect width="100%" height="100%" fill="none" stroke="white" stroke-width="16"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Returns a silent 8 kHz, 8-bit mono WAV file. */
export function createWavBuffer(durationMs) {
  const sampleRate = 8000;
  const samples = Buffer.alloc((sampleRate * durationMs) / 1000, 128);
  const header = Buffer.from("RIFF----WAVEfmt --------------------data----");
  header.writeUInt32LE(36 + samples.length, 4);
  header.writeUInt32LE(16, 16); // format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate, 28); // bytes per second
  header.writeUInt16LE(1, 32); // bytes per sample
  header.writeUInt16LE(8, 34); // bits per sample
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}
