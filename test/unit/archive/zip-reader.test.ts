import { zipSync } from "fflate";
import { createTaskMonitor } from "@/services/archive/task-monitor";
import { openZipFile } from "@/services/archive/zip-reader";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { writeExternalFile } from "@/test/support/archives";
import { setDeclaredSizes } from "@/test/support/zip-bytes";

const content = Buffer.from(Array.from({ length: 60_000 }, (_number, index) => index ** 2).join(" "));

async function readFirstEntry(zipBytes) {
  const { fileStore } = createFakePlatform();
  const zipFile = await openZipFile(fileStore, writeExternalFile(zipBytes), zipBytes.length, createTaskMonitor({}));
  return Buffer.from(await zipFile.readEntry([...zipFile.entryNames][0]));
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

test("refuses a flipped byte in a stored entry", async () => {
  const zipBytes = zipSync({ entry: content }, { level: 0 });
  zipBytes[1000] ^= 1;

  await expect(readFirstEntry(zipBytes)).rejects.toMatchObject({ code: "corruptFile" });
});
