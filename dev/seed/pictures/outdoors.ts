import {
  BLUE,
  CREAM,
  createSvg,
  DEEP_GREEN,
  DEEP_NIGHT,
  drawCloud,
  drawPine,
  drawStars,
  getLoudColor,
  getNoise,
  GREEN,
  INK,
  LIME,
  NIGHT,
  ORANGE,
  PINK,
  repeatShape,
  VIOLET,
  YELLOW,
} from "./drawing";

/** The hall is 960 wide, with the tower's foot at `x`, `y`. */
function drawHall(x: number, y: number, lightColor: string): string {
  const windows = repeatShape(
    19,
    (index) => `<rect x="${-459 + index * 50}" y="28" width="18" height="32" rx="9"
      fill="${lightColor}" opacity="${index % 4 === 1 ? 0.2 : 0.95}"/>`,
  );
  return `<g transform="translate(${x} ${y})">
    <path fill="${NIGHT}" d="M-480 0H-200l56-46l56 46H-42V-190L0-268L42-190V0H84l66-54l66 54H300l50-38l50 38H480V400H-480z"/>
    <circle cy="-146" r="23" fill="${lightColor}"/>
    <path d="M0-160v15l10 7" fill="none" stroke="${NIGHT}" stroke-width="4"/>
    <rect x="-7" y="-92" width="14" height="40" rx="7" fill="${lightColor}" opacity=".35"/>${windows}
    <ellipse cx="-20" cy="240" rx="620" ry="150" fill="${DEEP_NIGHT}"/></g>`;
}

export function drawTowerAtDusk(): string {
  const sun = `<circle cx="345" cy="335" r="88" fill="${YELLOW}"/>`;
  const sky = ["#1E1257", "#8A3FA0", "#F0718A", "#FFB36B"];
  return createSvg(480, 600, sky, drawStars(30, 480, 130) + sun + drawHall(230, 410, YELLOW));
}

export function drawTowerAtNight(): string {
  const moon = `<circle cx="130" cy="250" r="74" fill="${PINK}"/>`;
  const sky = ["#120A38", "#4423C4", "#7A55FF"];
  return createSvg(480, 600, sky, drawStars(70, 480, 330) + moon + drawHall(270, 410, PINK));
}

export function drawTowerByDay(): string {
  const sun = `<circle cx="190" cy="270" r="104" fill="#FFF3B0"/>`;
  const clouds = drawCloud(520, 130, 1.2) + drawCloud(70, 100, 0.7, 0.7);
  return createSvg(720, 450, ["#4FA5FF", "#C8EEFF"], sun + clouds + drawHall(370, 335, "#FFF3B0"));
}

export function drawLake(): string {
  const ripples = repeatShape(9, (index) => {
    const halfWidth = 74 - index * 6 + getNoise(index) * 24;
    return `<path d="M${430 - halfWidth} ${284 + index * 16}h${halfWidth * 2}" stroke="${CREAM}"
      stroke-width="5" opacity="${0.9 - index * 0.08}"/>`;
  });
  const pines = repeatShape(7, (index) =>
    drawPine(-6 + index * 27, 452, 1.9 - index * 0.2, DEEP_NIGHT),
  );
  return createSvg(
    720,
    450,
    ["#FF7FA8", "#FFD9A0", "#FFD9A0"],
    `<circle cx="430" cy="200" r="70" fill="${CREAM}"/>
    <path d="M0 200L110 110l90 80l60-40l150 120H0zM440 270L590 130l60 56l70-46V270z" fill="#B05BC0"/>
    <path d="M0 236Q120 190 330 270H0zM500 270Q620 210 720 222V270z" fill="#6B3AB0"/>
    <rect y="270" width="720" height="180" fill="#4A2DB5"/>${ripples}
    <path d="M540 352h84l-14 16h-58z" fill="${DEEP_NIGHT}"/>
    <path d="M578 346V262l42 84zM572 346V286l-28 60z" fill="${CREAM}"/>
    <path d="M250 90q10-12 20 0q10-12 20 0M305 64q8-9 15 0q8-9 15 0" fill="none" stroke="${NIGHT}" stroke-width="2.5"/>${pines}`,
  );
}

export function drawNightSky(): string {
  const pines = repeatShape(5, (index) =>
    drawPine(350 + index * 34, 540, 0.7 + index * 0.2, "#0B0520"),
  );
  return createSvg(
    480,
    600,
    ["#0B0630", "#2A1880", "#3F7FD9", "#7FE3E0"],
    `${drawStars(170, 480, 430)}
    <g transform="translate(320 180) rotate(-20)"><ellipse rx="96" ry="22" fill="none" stroke="${CREAM}" stroke-width="8"/>
    <circle r="50" fill="${YELLOW}"/><path d="M-47-16h94M-48 4h96" stroke="${ORANGE}" stroke-width="6" opacity=".45"/>
    <path d="M-96 0A96 22 0 0 0 96 0" fill="none" stroke="${CREAM}" stroke-width="8"/></g>
    <path d="M60 150l90-50" stroke="#FFF" stroke-width="2" opacity=".7"/>
    <path d="M0 490Q170 430 480 530V600H0z" fill="#0B0520"/>${pines}
    <g stroke="#0B0520"><path d="M180 390l-30 86M180 390l32 90M180 390v86" stroke-width="6"/>
    <path d="M146 408l40-30" stroke-width="15"/><path d="M184 380l42-32" stroke-width="25" stroke-linecap="butt"/>
    <path d="M112 428l-6 48M116 430l8 44M120 424l22-8" stroke-width="11"/><path d="M118 414l-4 26" stroke-width="22"/></g>
    <circle cx="125" cy="393" r="12" fill="#0B0520"/>`,
  );
}

function drawBall(x: number, y: number, rotation: number): string {
  return `<g transform="translate(${x} ${y}) rotate(${rotation})"><circle r="38" fill="${ORANGE}"/>
    <path d="M-38 0h76M0-38v76M-26-27q20 27 0 54M26-27q-20 27 0 54" fill="none" stroke="${INK}" stroke-width="3"/></g>`;
}

/** `phase` from 0 to 1 moves the ball along its shot. */
export function drawCourt(phase = 0.42): string {
  const net = repeatShape(
    6,
    (index) =>
      `<path d="M${250 + index * 20} 262L${268 + ((index + 1) % 6) * 13} 345M${250 + index * 20} 262L${268 + Math.max(index - 1, 0) * 13} 345"/>`,
  );
  const trees = repeatShape(
    7,
    (index) =>
      `<circle cx="${index * 84}" cy="${490 - getNoise(index) * 30}" r="64" fill="${index % 2 ? GREEN : DEEP_GREEN}"/>`,
  );
  const ballX = Math.min(-50 + phase * 500, 300);
  const ballY = phase < 0.7 ? 130 + 1100 * (phase - 0.42) ** 2 : 216 + (phase - 0.7) * 1500;
  return createSvg(
    480,
    600,
    ["#3D9BFF", BLUE, "#E2F8FF"],
    `${drawCloud(30, 330, 1.1)}${drawCloud(380, 70, 0.8)}${trees}
    <rect y="500" width="480" height="100" fill="${VIOLET}"/>
    <path d="M0 514H480M150 514Q300 640 450 514" fill="none" stroke="${LIME}" stroke-width="5"/>
    <rect x="291" y="260" width="18" height="254" fill="${NIGHT}"/>
    <rect x="180" y="110" width="240" height="166" rx="18" fill="#FFF" stroke="${NIGHT}" stroke-width="9"/>
    <rect x="255" y="186" width="90" height="68" rx="5" fill="none" stroke="${PINK}" stroke-width="8"/>
    ${drawBall(ballX, ballY, phase * 400)}<g stroke="${CREAM}" stroke-width="3.5">${net}</g>
    <path d="M246 260h108" stroke="${PINK}" stroke-width="11"/>`,
  );
}

export function drawRooftop(): string {
  const buildings = repeatShape(12, (index) => {
    const top = 190 + getNoise(index, 5) * 110;
    const windows = repeatShape(
      15,
      (
        cell,
      ) => `<rect x="${index * 62 + 8 + (cell % 3) * 16}" y="${top + 14 + Math.floor(cell / 3) * 24}"
        width="8" height="12" rx="2" fill="${YELLOW}" opacity="${getNoise(cell, index) > 0.55 ? 0.9 : 0.1}"/>`,
    );
    return `<rect x="${index * 62}" y="${top}" width="58" height="260" fill="${index % 2 ? "#3A2185" : "#4B2AA0"}"/>${windows}`;
  });
  const bulbs = repeatShape(13, (index) => {
    const share = (index + 0.5) / 13;
    const center = `cx="${share * 720}" cy="${50 + 4 * 70 * share * (1 - share)}" fill="${getLoudColor(index % 4)}"`;
    return `<circle ${center} r="19" opacity=".22"/><circle ${center} r="9"/>`;
  });
  const guests = repeatShape(9, (index) => {
    const x = 50 + index * 78 + getNoise(index) * 30;
    const y = 335 + getNoise(index, 2) * 18;
    return `<circle cx="${x}" cy="${y}" r="15"/><rect x="${x - 22}" y="${y + 18}" width="44" height="90" rx="20"/>`;
  });
  return createSvg(
    720,
    450,
    ["#2A1470", "#C64A9C", "#FFA56B"],
    `${buildings}<path d="M0 40Q360 180 720 40" fill="none" stroke="${DEEP_NIGHT}" stroke-width="2.5"/>${bulbs}
    <g fill="${DEEP_NIGHT}">${guests}<rect y="405" width="720" height="45"/></g>`,
  );
}
