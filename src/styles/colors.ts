const INK = "#171614";
const WHITE = "#FFFFFF";

/** A loud hue, the text colour that is readable on it, and its faint ring pattern. */
export const accents = {
  violet: { fill: "#6236F5", onFill: WHITE, pattern: "rgba(255, 255, 255, 0.1)" },
  yellow: { fill: "#FFD645", onFill: INK, pattern: "rgba(23, 22, 20, 0.08)" },
  pink: { fill: "#FF4D8D", onFill: INK, pattern: "rgba(23, 22, 20, 0.08)" },
  blue: { fill: "#6FD3FF", onFill: INK, pattern: "rgba(23, 22, 20, 0.08)" },
  lime: { fill: "#BDF75C", onFill: INK, pattern: "rgba(23, 22, 20, 0.08)" },
};
export type AccentName = keyof typeof accents;

/** Colours that are the same in both themes. */
const fixedColors = {
  ink: INK,
  white: WHITE,
  transparent: "transparent",
  /** Full-screen photos, stories, videos and calls. */
  mediaBackground: "#000000",
  onMedia: WHITE,
  onMediaVariant: "rgba(255, 255, 255, 0.82)",
  /** Behind a control that sits on media. */
  mediaControl: "rgba(12, 11, 10, 0.55)",
  /** An empty progress track, or a control on a plain dark ground. */
  mediaTrack: "rgba(255, 255, 255, 0.28)",
  /** The dark end of a gradient under text on media. */
  scrim: "rgba(0, 0, 0, 0.72)",
  backdrop: "rgba(0, 0, 0, 0.5)",
  /** The rings around the picture on the call screen. */
  callRing: "rgba(179, 160, 255, 0.1)",
  capsule: "rgba(33, 31, 29, 0.94)",
  capsuleOutline: "rgba(255, 255, 255, 0.1)",
  onCapsule: "#C4BFB4",
  shadow: "rgba(0, 0, 0, 0.22)",
  /** The fill of a destructive button, under white text. */
  danger: "#D92D20",
};

export const lightColors = {
  ...fixedColors,
  background: "#F8F6F1",
  surface: WHITE,
  surfaceVariant: "#EDEAE3",
  onSurface: INK,
  onSurfaceVariant: "#4A463F",
  onSurfaceCaption: "#6B665D",
  outline: "#E3DFD6",
  link: "#6236F5",
  error: "#B3261E",
  errorSurface: "#FBE9E7",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: "#141312",
  surface: "#211F1D",
  surfaceVariant: "#2B2926",
  onSurface: "#F5F2EB",
  onSurfaceVariant: "#C4BFB4",
  onSurfaceCaption: "#A09A8F",
  outline: "#33302C",
  link: "#B3A0FF",
  error: "#FF8A80",
  errorSurface: "#3A1F1C",
};

const ACCENT_NAMES: AccentName[] = ["blue", "yellow", "pink", "lime", "violet"];

/** The same accent for the same `id`, for things that have no colour of their own. */
export function pickAccent(id: string): AccentName {
  const charCodeSum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return ACCENT_NAMES[charCodeSum % ACCENT_NAMES.length] ?? "violet";
}
