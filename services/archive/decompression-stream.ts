import { Inflate } from "fflate";

/** DEFLATE expands its input up to 1,032 times. Slicing bounds the inflater's buffer to about 4 MB. */
const INPUT_SLICE_BYTE_COUNT = 4096;

/** DecompressionStream("deflate-raw") in JavaScript. */
class RawInflateStream {
  readonly readable: ReadableStream<Uint8Array>;
  readonly writable: WritableStream<Uint8Array>;

  constructor() {
    const inflater = new Inflate();
    const stream = new TransformStream<Uint8Array, Uint8Array>({
      start(controller) {
        inflater.ondata = (bytes) => controller.enqueue(bytes);
      },
      async transform(bytes) {
        for (let offset = 0; offset < bytes.length; offset += INPUT_SLICE_BYTE_COUNT) {
          inflater.push(bytes.subarray(offset, offset + INPUT_SLICE_BYTE_COUNT));
        }
        // Inflating is slow without a JIT compiler, so the screen gets a turn after each chunk.
        await new Promise((resolve) => setTimeout(resolve, 0));
      },
      flush: () => inflater.push(new Uint8Array(0), true),
    });
    this.readable = stream.readable;
    this.writable = stream.writable;
  }
}

/** unzipit inflates through the global DecompressionStream. Expo provides the other web streams, but not this one. */
export function polyfillDecompressionStream(): void {
  if (!("DecompressionStream" in globalThis)) {
    Object.assign(globalThis, { DecompressionStream: RawInflateStream });
  }
}
