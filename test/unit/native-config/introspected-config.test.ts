import { createProjectCopy, runExpoCommand } from "./project-copy";

let infoPlist;
let manifest;
let gradleProperties;

beforeAll(() => {
  const output = runExpoCommand(createProjectCopy(), ["config", "--type", "introspect", "--json"]);
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
  gradleProperties = android.gradleProperties;
});

describe("iOS", () => {
  test.each(["NSCameraUsageDescription", "NSMicrophoneUsageDescription", "NSPhotoLibraryUsageDescription"])(
    "explains the permission in %s",
    (key) => {
      expect(infoPlist[key]).toMatch(/^And Then .* stories/);
    },
  );

  test("declares no background mode", () => {
    expect(infoPlist).not.toHaveProperty("UIBackgroundModes");
  });

  test("includes the key-value store in the phone's backup", () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test("supports all four orientations", () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  });

  test.each(["obz", "obf"])("opens .%s files", (extension) => {
    const declaration = infoPlist.UTExportedTypeDeclarations.find(({ UTTypeTagSpecification }) =>
      UTTypeTagSpecification["public.filename-extension"].includes(extension),
    );

    expect(infoPlist.CFBundleDocumentTypes).toContainEqual(
      expect.objectContaining({ LSItemContentTypes: [declaration.UTTypeIdentifier] }),
    );
  });

  test("receives its own copy of an opened file", () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});

describe("Android", () => {
  test("raises the size limit of the key-value store", () => {
    expect(gradleProperties).toContainEqual({ type: "property", key: "AsyncStorage_db_size_in_MB", value: "256" });
  });

  test("declares no background audio service", () => {
    expect(manifest.application[0]).not.toHaveProperty("service");
  });

  test("keeps the layout left-to-right", () => {
    expect(manifest.application[0].$["android:supportsRtl"]).toBe("false");
  });

  test.each(["orientation", "uiMode", "fontScale", "locale"])("keeps the activity when %s changes", (configChange) => {
    expect(manifest.application[0].activity[0].$["android:configChanges"].split("|")).toContain(configChange);
  });

  test.each(["application/obz", "application/zip", "application/octet-stream"])("opens %s content", (mimeType) => {
    expect(manifest.application[0].activity[0]["intent-filter"]).toContainEqual(
      expect.objectContaining({
        action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
        data: expect.arrayContaining([{ $: { "android:scheme": "content", "android:mimeType": mimeType } }]),
      }),
    );
  });
});
