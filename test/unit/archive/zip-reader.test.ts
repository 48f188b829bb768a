import { zipSync } from "fflate";
import { openZipReader } from "@/services/archive/zip-reader";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { writeExternalFile } from "@/test/support/archives";
import { setDeclaredSizes } from "@/test/support/zip-bytes";

// A phone has Expo's web streams and no DecompressionStream. The other test files inflate with Node's.
beforeAll(() => {
  delete globalThis.DecompressionStream;
  require("expo/virtual/streams");
});

const content = Buffer.from(Array.from({ length: 60_000 }, (_number, index) => index ** 2).join(" "));

async function readFirstEntry(zipBytes) {
  const reader = await openZipReader(createFakePlatform().fileStore, writeExternalFile(zipBytes), zipBytes.length);
  return Buffer.from(await reader.readEntry([...reader.entryNames][0]));
}

test("inflates a deflated entry", async () => {
  const bytes = await readFirstEntry(zipSync({ entry: content }));

  expect(bytes.equals(content)).toBe(true);
});

test("refuses an entry that expands beyond its declared size", async () => {
  const zipBytes = setDeclaredSizes(zipSync({ entry: content }), 1000);

  await expect(readFirstEntry(zipBytes)).rejects.toMatchObject({ code: "corruptFile" });
});

test("refuses an entry that is shorter than its declared size", async () => {
  const zipBytes = setDeclaredSizes(zipSync({ entry: content }), content.length + 1);

  await expect(readFirstEntry(zipBytes)).rejects.toMatchObject({ code: "corruptFile" });
});

test("refuses corrupt deflated data", async () => {
  const zipBytes = zipSync({ entry: content }).fill(0xff, 100, 5000);

  await expect(readFirstEntry(zipBytes)).rejects.toMatchObject({ code: "corruptFile" });
});
