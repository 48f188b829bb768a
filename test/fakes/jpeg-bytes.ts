/** Returns `content` between JPEG start and end markers. The bytes are distinct per content and not decodable. */
export function createJpegBytes(content) {
  return new Uint8Array([0xff, 0xd8, 0xff, ...Buffer.from(content), 0xff, 0xd9]);
}
