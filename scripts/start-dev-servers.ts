import concurrently from "concurrently";

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
/** A phone reaches Metro over the local network, which CI and an offline machine do not have. */
const hostOption = process.env.CI || process.env.EXPO_OFFLINE ? "--localhost" : "--lan";

console.log(`
And Then
  In a browser: open http://localhost:${PREVIEW_PORT}
  On a phone:   install a development build with "npm run ios" or "npm run android",
                open it on the same network as this computer, and choose the server on port ${METRO_PORT}.
  Press Ctrl-C to stop.
`);

const { result } = concurrently(
  [
    { name: "phone", command: `expo start --dev-client --port ${METRO_PORT} ${hostOption}` },
    { name: "preview", command: `expo start dev --localhost --port ${PREVIEW_PORT}` },
  ].map((command) => ({
    ...command,
    // Without these, Expo contacts its own services and downloads React Native DevTools.
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  })),
  { killOthersOn: ["failure", "success"] },
);

result.catch(() => {
  process.exitCode = 1;
});
