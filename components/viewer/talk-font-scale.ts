/** Bounds the system font scale in Talk, which does not scroll and must leave room for the picture. */
export const MAX_TALK_FONT_SCALE = 1.25;
