import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { createContext, type ReactNode, useEffect } from "react";
import { ScopedVariables, Uniwind } from "uniwind";
import { createTheme, type Theme } from "@/domain/theme";
import { useSetting } from "./settings";
import { useRequiredContext } from "./use-required-context";

const ThemeContext = createContext<Theme | null>(null);

/** Applies the colour settings to the Tailwind colour tokens, the status bar and the native root view. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = useSetting("backgroundColor");
  const textColor = useSetting("textColor");
  const theme = createTheme(backgroundColor, textColor);
  const variables = Object.fromEntries(
    Object.entries(theme.colors).map(([token, color]) => [`--color-${token}`, color]),
  );
  // The native stack shows this background during transitions.
  const navigationTheme = {
    ...DefaultTheme,
    dark: theme.isDark,
    colors: { ...DefaultTheme.colors, background: backgroundColor },
  };

  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  useEffect(() => {
    // System pickers, the share sheet and scroll indicators follow this colour scheme.
    Uniwind.setTheme(theme.isDark ? "dark" : "light");
  }, [theme.isDark]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      <NavigationThemeProvider value={navigationTheme}>
        <ScopedVariables variables={variables}>{children}</ScopedVariables>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, "ThemeProvider");
}
