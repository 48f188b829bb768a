export const PRINT_FONT_FAMILY = "Atkinson Hyperlegible Next";
/** A style sheet with the font files as data URIs, because a printed document cannot load local files. */
export const PRINT_FONTS_ASSET_NAME = "print_fonts.pack";
