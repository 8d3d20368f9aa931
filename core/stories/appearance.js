import { colors } from "@themes";

export const CANVAS_ASPECT_RATIO = 9 / 16;

export const AUDIENCE_ICONS = { public: "earth", friends: "people" };

export const OVERLAY_APPEARANCES = {
  accent: { backgroundColor: colors.accent, color: colors.textOnAccent, rotation: "-4deg" },
  light: { backgroundColor: colors.textPrimary, color: colors.textOnAccent, rotation: "0deg" },
  dark: { backgroundColor: colors.background, color: colors.accent, rotation: "3deg" },
  plate: { backgroundColor: colors.plateBlue, color: colors.textPrimary, rotation: "0deg" },
  plain: {
    backgroundColor: colors.backgroundTransparent,
    color: colors.textPrimary,
    rotation: "0deg",
    hasShadow: true,
  },
};

/** The positions that buttons offer instead of dragging. */
export const OVERLAY_POSITIONS = { top: { x: 0.5, y: 0.3 }, middle: { x: 0.5, y: 0.46 }, bottom: { x: 0.5, y: 0.66 } };
