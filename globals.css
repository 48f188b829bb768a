@import "tailwindcss";
@import "uniwind";

/* ThemeProvider sets every colour at run time. The values are in domain/theme.ts. */
@theme {
  --color-background: transparent;
  --color-card: transparent;
  --color-surface: transparent;
  --color-border: transparent;
  --color-outline: transparent;
  --color-foreground: transparent;
  --color-muted: transparent;
  --color-on-accent: transparent;
  --color-primary: transparent;
  --color-primary-tint: transparent;
  --color-correct: transparent;
  --color-correct-tint: transparent;
  --color-destructive: transparent;
  --color-destructive-tint: transparent;
  --color-warning: transparent;
  --color-warning-tint: transparent;
  --color-purple: transparent;
  --color-purple-tint: transparent;
  --color-teal: transparent;
  --color-teal-tint: transparent;
  --color-pink: transparent;
  --color-pink-tint: transparent;

  --radius-card: 20px;
  --radius-tile: 14px;
}

/* A --shadow-* token would compile to five native shadows, four of them transparent. */
@utility shadow-card {
  box-shadow: 0 2px 10px rgba(40, 30, 10, 0.08);
}

@utility shadow-floating {
  box-shadow: 0 8px 24px rgba(40, 30, 10, 0.16);
}
