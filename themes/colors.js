export const background = "#081923";
export const surface = "#0F2A38";
export const surfaceRaised = "#163B4F";
export const border = "#21485C";
export const mapLine = "#2B6380";

export const textPrimary = "#FFFFFF";
export const textSecondary = "#A9BFCB";
export const textOnAccent = "#081923";

export const accent = "#FFD85C";
export const moto = "#6FD0FF";
export const mixed = "#FFF2C7";
export const like = "#FF6B81";
export const success = "#5BE3A4";
export const danger = "#FF8A80";
export const plateBlue = "#1E4FD8";

export const accentHalo = "#FFD85C33";
export const accentTint = "#FFD85C0F";
export const selection = "#FFD85C99";
export const surfaceTranslucent = "#163B4FE0";
export const backdrop = "#020A0FB8";
// Gradients fade from this colour: "transparent" is black, which greys the transition on iOS.
export const backgroundTransparent = "#08192300";
export const shadow = "#00000066";
