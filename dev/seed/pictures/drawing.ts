export const INK = "#171614";
export const NIGHT = "#241452";
export const DEEP_NIGHT = "#150A33";
export const VIOLET = "#6236F5";
export const LILAC = "#CDBDFF";
export const YELLOW = "#FFD645";
export const PINK = "#FF4D8D";
export const BLUE = "#6FD3FF";
export const LIME = "#BDF75C";
export const CREAM = "#FFF6DF";
export const ORANGE = "#FF8A3D";
export const GREEN = "#1F8A5B";
export const DEEP_GREEN = "#0F5740";

const LOUD_COLORS = [PINK, YELLOW, BLUE, LIME, VIOLET, ORANGE, CREAM];

export function getLoudColor(index: number): string {
  return LOUD_COLORS[Math.floor(index) % LOUD_COLORS.length] ?? PINK;
}

/** A value from 0 to 1 that looks random and is always the same for one `index` and `channel`. */
export function getNoise(index: number, channel = 0): number {
  return Math.abs(Math.sin(index * 127.1 + channel * 311.7 + 1) * 43758.5453) % 1;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join("");
}

/** `shapes` over a vertical gradient through `skyColors`. It renders at twice the given size. */
export function createSvg(width: number, height: number, skyColors: string[], shapes: string) {
  const stops = skyColors.map(
    (color, index) =>
      `<stop offset="${index / Math.max(skyColors.length - 1, 1)}" stop-color="${color}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 2}" height="${height * 2}"
    viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">
    <linearGradient id="sky" x2="0" y2="1">${stops.join("")}</linearGradient>
    <rect width="${width}" height="${height}" fill="url(#sky)"/>${shapes}</svg>`;
}

export function drawStars(count: number, width: number, height: number): string {
  return repeatShape(
    count,
    (index) => `<circle cx="${getNoise(index, 1) * width}" cy="${getNoise(index, 2) * height}"
      r="${0.6 + getNoise(index, 3) ** 3 * 2.2}" fill="#FFF" opacity="${0.4 + getNoise(index, 4) * 0.6}"/>`,
  );
}

export function drawCloud(x: number, y: number, scale: number, opacity = 0.9): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="#FFF" opacity="${opacity}"
    d="M0 0a18 18 0 0 1 4-36a30 30 0 0 1 56-12a22 22 0 0 1 34 14a17 17 0 0 1 0 34z"/>`;
}

export function drawPine(x: number, y: number, scale: number, color: string): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="${color}"
    d="M0-100l18 34h-9l19 32h-11l19 34h-72l19-34h-11l19-32h-9z"/>`;
}

/** A fan of `leafCount` leaves that grows from `x`, `y`. */
export function drawPlant(x: number, y: number, scale: number, color: string, leafCount = 7) {
  const leaves = repeatShape(
    leafCount,
    (index) => `<g transform="rotate(${-66 + (132 * index) / (leafCount - 1)})
      scale(${0.8 + getNoise(index, x) * 0.3})"><path fill="${color}" d="M0 0C-26-40-18-84 0-112C18-84 26-40 0 0"/>
      <path d="M0-6V-92" stroke="#FFF" stroke-opacity=".25" stroke-width="1.5"/></g>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})">${leaves}</g>`;
}
