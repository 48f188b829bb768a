import { buf as updateCrc32 } from "crc-32";
import { Inflate } from "fflate";
import type { TaskMonitor } from "./task-monitor";

export const COMPRESSION_METHOD_STORED = 0;

/**
 * Per-byte JavaScript is slow without a JIT compiler, so it runs in slices with checkpoints between them.
 * DEFLATE expands its input up to 1,032 times, so one slice yields at most about 8 MB.
 */
const SLICE_BYTE_COUNT = 8192;

export async function computeCrc32(bytes: Uint8Array, monitor: TaskMonitor): Promise<number> {
  let crc = 0;
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
    crc = updateCrc32(bytes.subarray(offset, offset + SLICE_BYTE_COUNT), crc);
    await monitor.runCheckpoint();
  }
  return crc >>> 0;
}

/** Rejects as soon as the output exceeds `expectedByteCount`, and when it ends short of it. */
export async function inflateEntry(
  deflatedBytes: Uint8Array,
  expectedByteCount: number,
  monitor: TaskMonitor,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(expectedByteCount);
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    // set throws a RangeError for a chunk that does not fit.
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  for (let offset = 0; offset < deflatedBytes.length; offset += SLICE_BYTE_COUNT) {
    const endOffset = offset + SLICE_BYTE_COUNT;
    inflater.push(deflatedBytes.subarray(offset, endOffset), endOffset >= deflatedBytes.length);
    await monitor.runCheckpoint();
  }
  if (byteCount !== expectedByteCount) {
    throw new RangeError(`An entry inflates to ${byteCount} bytes; expected ${expectedByteCount}`);
  }
  return bytes;
}
