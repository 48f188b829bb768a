import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { pathToFileURL } from "node:url";
import { downloadSymbolSets } from "@/scripts/symbols/download/download-sets";
import { getSourcePaths } from "@/scripts/symbols/source-paths";
import { writeFileAtomically } from "@/scripts/symbols/write-file-atomically";
import { createMulberryArchive, createPngBuffer } from "@/test/support/symbol-sources";
import { createTemporaryDirectory } from "@/test/support/temporary-directory";

const PICTOGRAM_IDS = Array.from({ length: 24 }, (_, index) => index + 1);
const MULBERRY = createMulberryArchive(["dog"]);
const getImagePath = (id) => `/pictograms/${id}/${id}_300.png`;

function createScleraRepository() {
  const directory = createTemporaryDirectory();
  for (const filePath of ["README.md", "assets/sclera-symbols/dog.png", "assets/sclera-symbols/tijd/1.png"]) {
    writeFileAtomically(path.join(directory, filePath), filePath);
  }
  const runGit = (...gitArguments) => execFileSync("git", gitArguments, { cwd: directory, encoding: "utf8" });
  runGit("init", "--quiet");
  runGit("config", "uploadpack.allowFilter", "true");
  runGit("add", ".");
  runGit("-c", "user.name=Test", "-c", "user.email=test@example.com", "commit", "--quiet", "--message", "Add symbols");
  return { scleraRepositoryUrl: pathToFileURL(directory).href, scleraCommit: runGit("rev-parse", "HEAD").trim() };
}

/** `overrideResponse(url, attemptNumber)` may return a { status, body } that replaces the file at `url`. */
async function startServer() {
  const image = await createPngBuffer();
  const files = new Map([
    ["/records", JSON.stringify(PICTOGRAM_IDS.map((_id) => ({ _id, keywords: [] })))],
    ["/mulberry.zip", MULBERRY.archiveBytes],
    ...PICTOGRAM_IDS.map((id) => [getImagePath(id), image]),
  ]);
  const state = { requestedUrls: [], pendingCount: 0, maxPendingCount: 0, overrideResponse: () => null };
  const httpServer = http.createServer(async ({ url }, response) => {
    state.requestedUrls.push(url);
    state.pendingCount += 1;
    state.maxPendingCount = Math.max(state.maxPendingCount, state.pendingCount);
    await setTimeout(5);
    const attemptNumber = state.requestedUrls.filter((requestedUrl) => requestedUrl === url).length;
    const { status = 200, body } = state.overrideResponse(url, attemptNumber) || { body: files.get(url) };
    state.pendingCount -= 1;
    response.writeHead(status).end(body);
  });
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  return Object.assign(state, { httpServer, origin: `http://127.0.0.1:${httpServer.address().port}` });
}

const scleraOptions = createScleraRepository();
let server;
let paths;

function downloadSets(overrides = {}) {
  return downloadSymbolSets({
    paths,
    retryDelayMs: 1,
    arasaacRecordUrl: `${server.origin}/records`,
    arasaacImageBaseUrl: `${server.origin}/pictograms`,
    mulberryArchiveUrl: `${server.origin}/mulberry.zip`,
    mulberryTableSha256: createHash("sha256").update(MULBERRY.tableText).digest("hex"),
    ...scleraOptions,
    ...overrides,
  });
}

beforeEach(async () => {
  jest.spyOn(console, "log").mockImplementation();
  jest.spyOn(process.stderr, "write").mockImplementation();
  server = await startServer();
  paths = getSourcePaths(createTemporaryDirectory());
});

afterEach(() => {
  server.httpServer.closeAllConnections();
  server.httpServer.close();
  jest.restoreAllMocks();
});

test("fills the source directory with the three sets", async () => {
  await downloadSets();

  expect(fs.readdirSync(paths.arasaacImageDirectory)).toHaveLength(PICTOGRAM_IDS.length);
  expect(fs.readFileSync(paths.mulberryArchiveFile).equals(MULBERRY.archiveBytes)).toBe(true);
  expect(fs.readdirSync(paths.scleraImageDirectory)).toEqual(["dog.png"]);
});

test("has at most 6 requests pending", async () => {
  await downloadSets();

  expect(server.maxPendingCount).toBeLessThanOrEqual(6);
});

test("requests nothing when the sets are complete", async () => {
  await downloadSets();
  server.requestedUrls = [];

  await downloadSets();

  expect(server.requestedUrls).toEqual([]);
});

test("retries a request that fails", async () => {
  server.overrideResponse = (_, attemptNumber) => attemptNumber <= 2 && { status: 503 };

  await downloadSets();

  expect(fs.readdirSync(paths.arasaacImageDirectory)).toHaveLength(PICTOGRAM_IDS.length);
});

test("skips an id that has no image", async () => {
  server.overrideResponse = (url) => url === getImagePath(5) && { status: 404 };

  await downloadSets();

  expect(fs.readdirSync(paths.arasaacImageDirectory)).toHaveLength(PICTOGRAM_IDS.length - 1);
});

test("fails when most images are missing", async () => {
  server.overrideResponse = (url) => url.startsWith("/pictograms") && { status: 404 };

  await expect(downloadSets()).rejects.toThrow("24 of 24 images");
});

describe("after an interrupted download", () => {
  beforeEach(async () => {
    server.overrideResponse = (url) => url === getImagePath(24) && { status: 500 };
    await downloadSets().catch(() => {});
  });

  test("does not present the incomplete set to the build", () => {
    expect(fs.existsSync(paths.arasaacImageDirectory)).toBe(false);
  });

  test("resumes without requesting the images that it has", async () => {
    Object.assign(server, { requestedUrls: [], overrideResponse: () => null });

    await downloadSets();

    expect(server.requestedUrls).not.toContain(getImagePath(1));
    expect(fs.readdirSync(paths.arasaacImageDirectory)).toHaveLength(PICTOGRAM_IDS.length);
  });
});

test("stores nothing from a captive portal", async () => {
  server.overrideResponse = () => ({ body: "<html>Sign in</html>" });

  await expect(downloadSets()).rejects.toThrow("the response is not the expected file");

  expect([paths.arasaacRecordFile, paths.mulberryArchiveFile].filter((filePath) => fs.existsSync(filePath))).toEqual(
    [],
  );
});

test("says to check the connection when the server cannot be reached", async () => {
  server.httpServer.prependListener("request", (request) => request.socket.destroy());

  await expect(downloadSets()).rejects.toThrow(/cannot reach 127\.0\.0\.1:\d+; check the internet connection/);
});

test("downloads the other sets when the git repository cannot be reached", async () => {
  const scleraRepositoryUrl = pathToFileURL(createTemporaryDirectory()).href;

  await expect(downloadSets({ scleraRepositoryUrl })).rejects.toThrow(
    `from ${scleraRepositoryUrl}; check the internet`,
  );

  expect(fs.existsSync(paths.arasaacImageDirectory)).toBe(true);
});
