import sharp from "sharp";
import { accents } from "@/styles/colors";

// Draws the app's icons into assets/. Run it with `npm run icons` after changing the mark.

const { violet, yellow, pink } = accents;

function drawCard(color: string, angle: number): string {
  return `<rect x="182" y="182" width="660" height="660" rx="190" fill="${color}" transform="rotate(${angle} 512 512)"/>`;
}

function drawLetter(color: string): string {
  return `<g fill="none" stroke="${color}" stroke-linecap="round" transform="rotate(-6 512 512)">
    <ellipse cx="506" cy="496" rx="158" ry="166" stroke-width="116"/>
    <path d="M530 556 Q590 700 700 716" stroke-width="96"/>
  </g>`;
}

function scaleMark(mark: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${mark}</g>`;
}

const rings = [140, 340, 540, 740, 940].map(
  (radius) =>
    `<circle cx="930" cy="80" r="${radius}" fill="none" stroke="${violet.pattern}" stroke-width="90"/>`,
);
const background = `<rect width="1024" height="1024" fill="${violet.fill}"/>${rings.join("")}`;
const colorMark = drawCard(pink.fill, 12) + drawCard(yellow.fill, -6) + drawLetter(yellow.onFill);
const whiteMark = drawLetter(violet.onFill);

const ICONS = [
  { name: "icon", size: 1024, content: background + colorMark },
  // Android masks an adaptive icon down to its central 61%.
  { name: "adaptive-icon", size: 1024, content: scaleMark(colorMark, 0.68) },
  { name: "monochrome-icon", size: 1024, content: scaleMark(whiteMark, 0.9) },
  { name: "notification-icon", size: 96, content: scaleMark(whiteMark, 1.8) },
  { name: "splash-icon", size: 1024, content: colorMark },
];

for (const { name, size, content } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="${size}" height="${size}">${content}</svg>`;
  void sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/${name}.png`);
}
