import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "org.andthen.stories";
const PAPER_COLOR = "#F6F3EE";
const PRIMARY_COLOR = "#1E46B4";

const CAMERA_PERMISSION_TEXT = "And Then uses the camera to take pictures for your stories.";
const MICROPHONE_PERMISSION_TEXT = "And Then uses the microphone to record your voice for stories and practice.";
const PHOTOS_PERMISSION_TEXT = "And Then adds the photos you choose to your stories.";

/** The two file types of Open Board Format. */
const FILE_TYPES = [
  { name: "Picture story", extension: "obz", typeIdentifier: "org.openboardformat.obz", mimeType: "application/obz" },
  { name: "Picture board", extension: "obf", typeIdentifier: "org.openboardformat.obf", mimeType: "application/obf" },
];

/** Android matches by MIME type, and most apps give an unknown extension one of these. */
const GENERIC_MIME_TYPES = ["application/zip", "application/x-zip-compressed", "application/octet-stream"];

const config: ExpoConfig = {
  name: "And Then",
  slug: "and-then",
  version: "1.0.0",
  scheme: "andthen",
  platforms: ["ios", "android"],
  orientation: "default",
  // ThemeProvider selects light or dark from the user's background colour, which a fixed style would prevent.
  userInterfaceStyle: "automatic",
  backgroundColor: PAPER_COLOR,
  primaryColor: PRIMARY_COLOR,
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // By default a restored phone gets the media files without the stories that reference them.
      RCTAsyncStorageExcludeFromBackup: false,
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: FILE_TYPES.map(({ name, typeIdentifier }) => ({
        CFBundleTypeName: name,
        CFBundleTypeRole: "Viewer",
        LSHandlerRank: "Owner",
        LSItemContentTypes: [typeIdentifier],
      })),
      UTExportedTypeDeclarations: FILE_TYPES.map(({ name, extension, typeIdentifier, mimeType }) => ({
        UTTypeIdentifier: typeIdentifier,
        UTTypeDescription: name,
        // The Files app unpacks a type that conforms to public.zip-archive.
        UTTypeConformsTo: ["public.data", "public.content"],
        UTTypeTagSpecification: { "public.filename-extension": [extension], "public.mime-type": [mimeType] },
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
      backgroundColor: PAPER_COLOR,
    },
    // The system pickers grant access to the chosen files.
    blockedPermissions: ["android.permission.READ_EXTERNAL_STORAGE"],
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT"],
        data: [...FILE_TYPES.map(({ mimeType }) => mimeType), ...GENERIC_MIME_TYPES].map((mimeType) => ({
          scheme: "content",
          mimeType,
        })),
      },
    ],
  },
  plugins: [
    "expo-router",
    ["expo-splash-screen", { image: "./assets/images/splash.png", imageWidth: 200, backgroundColor: PAPER_COLOR }],
    ["expo-audio", { microphonePermission: MICROPHONE_PERMISSION_TEXT, enableBackgroundPlayback: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: MICROPHONE_PERMISSION_TEXT,
        photosPermission: PHOTOS_PERMISSION_TEXT,
      },
    ],
    ["./plugins/with-async-storage-limit.ts", { megabytes: 256 }],
    "./plugins/with-handled-config-changes.ts",
    "./plugins/with-left-to-right-layout.ts",
    "./plugins/with-release-manifest.ts",
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
