import { act, fireEvent, screen } from "@testing-library/react-native";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { advanceTime, getButton, pressButtons, renderApp } from "@/test/support/render-app";
import { chooseOptions, getOption, readStoredSettings, toggleSwitch } from "./settings-actions";

function createPlatformWithVoices(listVoices) {
  const platform = createFakePlatform();
  platform.speechSynthesizer.listVoices = listVoices;
  return platform;
}

describe("Speech", () => {
  test("speaks a sample at each of three increasing speeds", async () => {
    const { user, platform } = await renderApp({ url: "/settings/speech" });

    await chooseOptions(user, "Speed Slow", "Speed Normal", "Speed Fast");

    const [slowRate, normalRate, fastRate] = platform.speechSynthesizer.utterances.map(({ rate }) => rate);
    expect(slowRate).toBeLessThan(normalRate);
    expect(normalRate).toBeLessThan(fastRate);
  });

  test("says what to check when the sound test fails", async () => {
    const { user, platform } = await renderApp({ url: "/settings/speech" });
    platform.speechSynthesizer.behavior = "fail";

    await pressButtons(user, "Test the sound");

    expect(screen.getByRole("alert")).toHaveTextContent(/Check the volume/);
  });

  test.each(["Stop", "Back"])("stops the sound test on %s", async (buttonName) => {
    const { user, platform } = await renderApp({ url: "/settings/speech" });

    await pressButtons(user, "Test the sound", buttonName);

    expect(platform.speechSynthesizer.isPlaying()).toBe(false);
  });

  test("stores the switch that speaks each picture", async () => {
    const { user, platform } = await renderApp({ url: "/settings" });

    await pressButtons(user, "Speech");
    await toggleSwitch(user, "Speak each picture");

    expect(await readStoredSettings(platform)).toMatchObject({ speakOnPageTurn: true });
  });
});

describe("Voice", () => {
  test("speaks a sample in the voice that the user taps", async () => {
    const { user, platform } = await renderApp({ url: "/settings/voice" });

    await pressButtons(user, "German");
    await chooseOptions(user, "German voice, Germany");

    expect(platform.speechSynthesizer.utterances).toMatchObject([{ voiceId: "voice-de" }]);
  });

  test("opens on the language of the chosen voice", async () => {
    const { user } = await renderApp({ url: "/settings/speech", settings: { voiceId: "voice-de" } });

    await pressButtons(user, "Voice");

    expect(getOption("German voice, Germany")).toBeChecked();
  });

  test("shows the voices of one language when the phone has 400", async () => {
    const languages = ["en", "de", "fr", "es", "it", "nl", "pl", "pt", "sv", "tr"];
    const voices = Array.from({ length: 400 }, (_voice, index) => {
      const language = languages[index % languages.length];
      return { id: `voice-${index}`, name: `${language}-x-${index}-local`, language };
    });

    await renderApp({ url: "/settings/voice", platform: createPlatformWithVoices(async () => voices) });

    expect(screen.getAllByText(/^Voice \d+$/)).toHaveLength(40);
  });

  test("shows a spinner until the engine has listed its voices", async () => {
    await renderApp({ url: "/settings/voice", platform: createPlatformWithVoices(() => new Promise(() => {})) });

    expect(screen.getByLabelText("Finding voices")).toBeOnTheScreen();
  });

  test("explains a phone without voices", async () => {
    await renderApp({ url: "/settings/voice", platform: createPlatformWithVoices(async () => []) });

    expect(screen.getByText("No voices found")).toBeOnTheScreen();
  });

  test("lists a voice that was installed while the app was in the background", async () => {
    const { platform } = await renderApp({ url: "/settings/voice" });

    platform.speechSynthesizer.voices.push({ id: "voice-cy", name: "Gwen", language: "cy-GB" });
    await act(async () => platform.appLifecycle.setActive(true));

    expect(getButton("Welsh")).toBeOnTheScreen();
  });

  test("reports a removed voice until the user chooses another", async () => {
    const { user } = await renderApp({ url: "/settings/voice", settings: { voiceId: "uninstalled" } });
    expect(screen.getByText("The chosen voice has gone")).toBeOnTheScreen();

    await chooseOptions(user, "Phone's own voice");

    expect(screen.queryByText("The chosen voice has gone")).not.toBeOnTheScreen();
  });
});

describe("Ignore repeated taps", () => {
  test.each([
    ["Off", 200, "3 taps counted"],
    ["Short", 200, "1 tap counted"],
    ["Short", 550, "3 taps counted"],
    ["Long", 550, "1 tap counted"],
  ])("%s shows three taps %d ms apart as '%s'", async (optionName, intervalMs, expectedText) => {
    const { user } = await renderApp({ url: "/settings/taps" });
    await chooseOptions(user, new RegExp(`^${optionName},`));

    for (let tapIndex = 0; tapIndex < 3; tapIndex += 1) {
      fireEvent.press(getButton("Tap here"));
      await advanceTime(intervalMs);
    }

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
