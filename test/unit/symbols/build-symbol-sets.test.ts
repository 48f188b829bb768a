import fs from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { getIndexAssetName, getPackAssetName, parseSymbolIndex } from "@/domain/symbols/symbol-index";
import { searchSymbols } from "@/domain/symbols/symbol-search";
import { buildSymbolSets } from "@/scripts/symbols/build-symbol-sets";
import { createImageCache } from "@/scripts/symbols/image-cache";
import { packImages } from "@/scripts/symbols/image-packs";
import { selectSources } from "@/scripts/symbols/select-sources";
import { getSourcePaths } from "@/scripts/symbols/source-paths";
import { writeFileAtomically } from "@/scripts/symbols/write-file-atomically";
import { createMulberryArchive, createPngBuffer } from "@/test/support/symbol-sources";
import { createTemporaryDirectory } from "@/test/support/temporary-directory";

const ARASAAC_RECORDS = [
  { _id: 1, keywords: [{ keyword: "coffee " }] },
  { _id: 2, keywords: [{ keyword: "naked" }] },
  { _id: 3, keywords: [{ keyword: "without image" }] },
];

const drawFigure = (color) =>
  `<rect width="100" height="100" fill="${color}"/><circle cx="50" cy="50" r="25" fill="white"/>`;
const drawCross = (color) => `<path d="M0 0L100 100M100 0L0 100" stroke="${color}" stroke-width="14" opacity="0.6"/>`;

const SCLERA_DRAWINGS = {
  "dog.png": drawFigure("black") + drawCross("#c00"),
  "dog_1.png": drawFigure("#c00"),
  "dog_2.png": drawFigure("black") + drawCross("grey"),
  "dog_3.png": drawFigure("green"),
  "dog_4.png": drawFigure("black"),
  " Open  refrigirator_2.PNG": drawFigure("black"),
  "witloofsla.png": drawFigure("black"),
};

async function writeSources(sourceDirectory) {
  const paths = getSourcePaths(sourceDirectory);
  writeFileAtomically(paths.arasaacRecordFile, JSON.stringify(ARASAAC_RECORDS));
  for (const fileName of ["1_300.png", "2_300.png"]) {
    writeFileAtomically(path.join(paths.arasaacImageDirectory, fileName), await createPngBuffer());
  }
  writeFileAtomically(paths.mulberryArchiveFile, createMulberryArchive(["dance_3_,_to"]).archiveBytes);
  for (const [fileName, drawing] of Object.entries(SCLERA_DRAWINGS)) {
    writeFileAtomically(path.join(paths.scleraImageDirectory, fileName), await createPngBuffer(drawing));
  }
}

function openProject(directory) {
  const [sourceDirectory, outputDirectory, cacheDirectory] = ["sources", "output", "cache"].map((name) =>
    path.join(directory, name),
  );
  const imageCache = createImageCache(cacheDirectory);
  const listSources = (requiresAllSets = false) => selectSources({ sourceDirectory, imageCache, requiresAllSets });
  return {
    sourceDirectory,
    outputDirectory,
    cacheDirectory,
    paths: getSourcePaths(sourceDirectory),
    listSources,
    buildSets: () => buildSymbolSets(listSources(), { outputDirectory, imageCache }),
    readIndex: (setId) =>
      parseSymbolIndex(setId, fs.readFileSync(path.join(outputDirectory, getIndexAssetName(setId)), "utf8")),
  };
}

function listModificationTimes(directory) {
  return fs.readdirSync(directory).map((fileName) => fs.statSync(path.join(directory, fileName)).mtimeMs);
}

const builtDirectory = createTemporaryDirectory();
const builtProject = openProject(builtDirectory);

function copyBuiltProject() {
  const directory = createTemporaryDirectory();
  fs.cpSync(builtDirectory, directory, { recursive: true });
  return openProject(directory);
}

beforeAll(async () => {
  jest.spyOn(console, "log").mockImplementation();
  jest.spyOn(process.stderr, "write").mockImplementation();
  await writeSources(builtProject.sourceDirectory);
  await builtProject.buildSets();
});

afterAll(() => jest.restoreAllMocks());

test.each([
  ["arasaac", "coffee"],
  ["mulberry", "dance"],
])("packs a transparent %s picture as WebP on white", async (setId, query) => {
  const [{ packNumber, byteOffset, byteCount }] = searchSymbols(builtProject.readIndex(setId), query);

  const pack = fs.readFileSync(path.join(builtProject.outputDirectory, getPackAssetName(setId, packNumber)));
  const image = sharp(pack.subarray(byteOffset, byteOffset + byteCount));

  expect(await image.metadata()).toMatchObject({ format: "webp", hasAlpha: false });
  const cornerPixel = (await image.raw().toBuffer()).subarray(0, 3);
  expect(Math.min(...cornerPixel)).toBeGreaterThan(250);
});

test("leaves out an ARASAAC record without an image", () => {
  expect(builtProject.readIndex("arasaac").images.map(([symbolId]) => symbolId)).toEqual(["1", "2"]);
});

test("hides an unflagged sexual picture from prefix search", () => {
  expect(searchSymbols(builtProject.readIndex("arasaac"), "nak")).toEqual([]);
});

test("leaves out crossed-out and red Sclera pictures, and ranks a green one last", () => {
  const symbols = searchSymbols(builtProject.readIndex("sclera"), "dog");

  expect(symbols.map((symbol) => symbol.symbolId)).toEqual(["dog_4", "dog_3"]);
});

test("cleans Sclera names and leaves out untranslated ones", () => {
  const keywords = builtProject.readIndex("sclera").entries.map(([, keyword]) => keyword);

  expect(new Set(keywords)).toEqual(new Set(["dog", "open refrigerator"]));
});

test("starts a new pack before one grows too large", () => {
  const images = ["a", "b", "c"].map((symbolId) => ({ symbolId, bytes: Buffer.alloc(1_000_000) }));

  expect(packImages(images).records).toEqual([
    ["a", 0, 0, 1_000_000],
    ["b", 0, 1_000_000, 1_000_000],
    ["c", 1, 0, 1_000_000],
  ]);
});

describe("a second build", () => {
  test("writes nothing when no input changed, also in another directory", async () => {
    const project = copyBuiltProject();
    const modificationTimes = listModificationTimes(project.outputDirectory);

    await project.buildSets();

    expect(listModificationTimes(project.outputDirectory)).toEqual(modificationTimes);
  });

  test("indexes a changed keyword without encoding an image again", async () => {
    const project = copyBuiltProject();
    const modificationTimes = listModificationTimes(project.cacheDirectory);
    fs.writeFileSync(project.paths.arasaacRecordFile, JSON.stringify([{ _id: 1, keywords: [{ keyword: "tea" }] }]));

    await project.buildSets();

    expect(project.readIndex("arasaac").entries).toEqual([[0, "tea"]]);
    expect(listModificationTimes(project.cacheDirectory)).toEqual(modificationTimes);
  });

  test("restores a deleted pack", async () => {
    const project = copyBuiltProject();
    const packPath = path.join(project.outputDirectory, getPackAssetName("mulberry", 0));
    fs.rmSync(packPath);

    await project.buildSets();

    expect(fs.existsSync(packPath)).toBe(true);
  });

  test("deletes the assets of a set that is no longer present", async () => {
    const project = copyBuiltProject();
    fs.rmSync(project.paths.mulberryArchiveFile);

    await project.buildSets();

    expect(fs.readdirSync(project.outputDirectory).filter((fileName) => fileName.includes("mulberry"))).toEqual([]);
  });
});

describe("without the three sets", () => {
  const emptyProject = openProject(createTemporaryDirectory());

  test("bundles OpenMoji and says how to get them", () => {
    expect(emptyProject.listSources().map((source) => source.setId)).toEqual(["openmoji"]);
    expect(console.log).toHaveBeenLastCalledWith(expect.stringContaining("npm run symbols:download"));
  });

  test("leaves out OpenMoji's skin-tone variants", async () => {
    const symbols = await emptyProject.listSources()[0].readSymbols();

    expect(
      symbols.flatMap((symbol) => symbol.keywords).filter((keyword) => /^thumbs up|skin tone/.test(keyword)),
    ).toEqual(["thumbs up"]);
  });

  test("refuses a release build and names the missing sets", () => {
    expect(() => emptyProject.listSources(true)).toThrow("A release build needs ARASAAC, Mulberry and Sclera");
  });
});
