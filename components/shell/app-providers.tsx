import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FONT_SOURCES } from "@/components/ui/fonts";
import { MessageScreen } from "@/components/ui/message-screen";
import { OverlayProvider } from "@/components/ui/overlay-provider";
import { Spinner } from "@/components/ui/spinner";
import { useServices } from "@/store/services";
import { ThemeProvider } from "@/store/theme";
import { ToastProvider } from "@/store/toast";
import { useObservableSelector } from "@/store/use-observable";

/** Provides the theme, toasts and overlays, and renders `children` once the fonts and the stored data are loaded. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const { startUp } = useServices();
  const storageStatus = useObservableSelector(startUp.state, (state) => state.status);
  // After a font error, the system font is used.
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const status = areFontsLoaded || fontError !== null ? storageStatus : "loading";

  useEffect(() => {
    if (status !== "loading") {
      hideSplashScreen();
    }
  }, [status]);

  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <ToastProvider>
          <View className="flex-1 bg-background">
            {status === "loading" && <Spinner label="Opening your stories" />}
            {status === "failed" && (
              <MessageScreen
                icon="warning"
                tone="warning"
                title="Your stories did not open"
                message="Nothing has been deleted. If it happens again, restart the phone."
                action={{ label: "Try again", icon: "repeat", onPress: startUp.loadApp }}
              />
            )}
            {status === "ready" && <OverlayProvider>{children}</OverlayProvider>}
          </View>
        </ToastProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
