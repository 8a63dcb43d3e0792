import { accents, darkColors, lightColors } from "./colors";

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLOR_NAMES = ["onSurface", "onSurfaceVariant", "onSurfaceCaption", "link", "error"];
const GROUND_COLOR_NAMES = ["background", "surface", "surfaceVariant"];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(color, otherColor) {
  const luminances = [getLuminance(color), getLuminance(otherColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (_themeName, colors) => {
  it.each(TEXT_COLOR_NAMES)("keeps %s readable on every ground", (textName) => {
    const ratios = GROUND_COLOR_NAMES.map((groundName) =>
      getContrastRatio(colors[textName], colors[groundName]),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

it.each(Object.entries(accents))("keeps text readable on %s", (_accentName, { fill, onFill }) => {
  expect(getContrastRatio(fill, onFill)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
