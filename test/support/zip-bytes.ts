const CENTRAL_HEADER_SIGNATURE = "PK\x01\x02";
const UNCOMPRESSED_SIZE_OFFSET = 24;

/** Returns a copy of `zipBytes` whose central directory declares `byteCount` as every entry's expanded size. */
export function setDeclaredSizes(zipBytes, byteCount) {
  const bytes = Buffer.from(zipBytes);
  let headerOffset = bytes.indexOf(CENTRAL_HEADER_SIGNATURE);
  while (headerOffset !== -1) {
    bytes.writeUInt32LE(byteCount, headerOffset + UNCOMPRESSED_SIZE_OFFSET);
    headerOffset = bytes.indexOf(CENTRAL_HEADER_SIGNATURE, headerOffset + 1);
  }
  return bytes;
}
