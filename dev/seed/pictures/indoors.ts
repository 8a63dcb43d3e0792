import {
  BLUE,
  CREAM,
  createSvg,
  DEEP_GREEN,
  DEEP_NIGHT,
  drawPlant,
  drawStars,
  getLoudColor,
  getNoise,
  GREEN,
  INK,
  LILAC,
  LIME,
  NIGHT,
  ORANGE,
  PINK,
  repeatShape,
  VIOLET,
  YELLOW,
} from "./drawing";

function drawShelf(x: number, y: number, seed: number): string {
  const books = repeatShape(7, (index) => {
    const height = 46 + getNoise(index, seed) * 26;
    return `<rect x="${x + index * 17}" y="${y - height}" width="15" height="${height}" rx="2"
      fill="${getLoudColor(getNoise(index, seed + 20) * 7)}"/>
      <path d="M${x + index * 17 + 4} ${y - height + 10}h7" stroke="${NIGHT}" stroke-width="2" opacity=".4"/>`;
  });
  return `${books}<rect x="${x - 8}" y="${y}" width="134" height="9" fill="#7A4A2E"/>`;
}

export function drawLibrary(): string {
  const shelves = repeatShape(10, (index) =>
    drawShelf(index % 2 ? 358 : 5, 84 + Math.floor(index / 2) * 92, index),
  );
  return createSvg(
    480,
    600,
    ["#2B1848", "#47285A"],
    `${shelves}<path d="M155 370V160a85 85 0 0 1 170 0V370z" fill="#3B3FC9" stroke="#7A4A2E" stroke-width="9"/>
    <g transform="translate(168 120)">${drawStars(26, 145, 230)}</g><circle cx="278" cy="150" r="22" fill="${CREAM}"/>
    <path d="M240 76V370M155 200H325M155 286H325" stroke="#7A4A2E" stroke-width="6"/>
    <rect y="470" width="480" height="130" fill="#B8713F"/><rect y="470" width="480" height="10" fill="#D48B52"/>
    <path d="M290 392h84l70 140H170z" fill="${YELLOW}" opacity=".28"/>
    <path d="M332 390V486M306 490h52" stroke="${YELLOW}" stroke-width="8"/><path d="M282 396a50 36 0 0 1 100 0z" fill="${GREEN}"/>
    <path d="M104 538l22-52q50-14 84 4q34-18 84-4l22 52q-60-12-106 6q-46-18-106-6" fill="${CREAM}"/>
    <path d="M210 492v48M136 500q30-6 58 2M131 513q32-6 63 2M226 502q30-8 58-2M226 515q32-8 63-2" fill="none" stroke="#B8713F" stroke-width="2"/>`,
  );
}

export function drawCafe(): string {
  const tiles = repeatShape(
    9,
    (index) =>
      `<rect x="${index * 60 - 15}" width="30" height="600"/><rect y="${index * 72}" width="480" height="34"/>`,
  );
  const croissant = repeatShape(5, (index) => {
    const distance = Math.abs(index - 2);
    return `<ellipse transform="rotate(${(index - 2) * 27})" cy="-58" rx="${22 - distance * 3}" ry="${42 - distance * 10}"
      fill="${index % 2 ? "#E2922F" : "#F2B04A"}" stroke="#B96A1C" stroke-width="2"/>`;
  });
  return createSvg(
    480,
    600,
    [YELLOW, "#FFC531"],
    `<g fill="#FFF" opacity=".22">${tiles}</g>
    <circle cx="198" cy="222" r="142" fill="${INK}" opacity=".12"/><circle cx="190" cy="210" r="142" fill="${VIOLET}"/>
    <circle cx="190" cy="210" r="118" fill="#4E27D6"/><path d="M270 170l56-30" stroke="#FFF" stroke-width="32"/>
    <circle cx="190" cy="210" r="102" fill="#FFF"/><circle cx="190" cy="210" r="86" fill="#8A4A22"/><circle cx="190" cy="210" r="76" fill="#B9713A"/>
    <path d="M190 262C110 210 150 146 190 186C230 146 270 210 190 262" fill="${CREAM}"/>
    <circle cx="336" cy="470" r="122" fill="${INK}" opacity=".12"/><circle cx="330" cy="460" r="122" fill="#FFF"/>
    <circle cx="330" cy="460" r="104" fill="none" stroke="${PINK}" stroke-width="4"/>
    <g transform="translate(342 504) rotate(-16)">${croissant}</g>
    <g transform="rotate(-14 70 480)"><rect x="-30" y="400" width="170" height="220" rx="12" fill="${PINK}"/>
    <path d="M116 400v220" stroke="${NIGHT}" stroke-width="8" stroke-linecap="butt"/><rect x="10" y="440" width="80" height="36" rx="6" fill="${CREAM}"/></g>
    ${drawPlant(480, 20, 1.1, GREEN).replace("scale", "rotate(-130) scale")}`,
  );
}

/** `phase` from 0 to 1 sweeps the lights and moves the crowd through one loop. */
export function drawConcert(phase = 0.1): string {
  const getSwing = (offset: number, speed = 1) => Math.sin(phase * speed * 2 * Math.PI + offset);
  const beams = repeatShape(
    5,
    (
      index,
    ) => `<g transform="translate(${48 + index * 96} 20) rotate(${(index - 2) * 9 + getSwing(index * 2) * 16})"
      fill="${getLoudColor(index % 3)}"><path d="M-8 0h16l74 560H-82z" opacity=".3"/><circle r="14"/></g>`,
  );
  const crowd = repeatShape(11, (index) => {
    const y = 515 + getNoise(index) * 30 + getSwing(index, 6) * 7;
    const x = index * 48;
    const arm = `<path d="M${x + 18} ${y + 40}l${14 + getSwing(index, 3) * 12}-${84 + getNoise(index, 2) * 20}" stroke="#0B0520" stroke-width="12"/>`;
    return `<circle cx="${x}" cy="${y}" r="20"/><rect x="${x - 32}" y="${y + 20}" width="64" height="110" rx="26"/>${index % 3 === 2 ? "" : arm}`;
  });
  return createSvg(
    480,
    600,
    ["#190B45", "#6A22B8", PINK],
    `<circle cx="240" cy="310" r="${124 + getSwing(0, 6) * 4}" fill="${YELLOW}"/>${beams}
    <g fill="${DEEP_NIGHT}" stroke="${DEEP_NIGHT}"><rect y="420" width="480" height="180" stroke="none" fill="${NIGHT}"/>
    <circle cx="240" cy="${262 + getSwing(0, 6) * 2}" r="19"/><path d="M240 304v36" stroke-width="42"/>
    <path d="M230 350l-14 64M250 350l16 64" stroke-width="17"/><path d="M226 344l84-42" stroke-width="8"/>
    <path d="M254 298l34 18" stroke-width="11"/><ellipse cx="222" cy="346" rx="30" ry="21" transform="rotate(-26 222 346)"/>
    <path d="M178 418V286l24-12" fill="none" stroke-width="4"/>
    <rect x="24" y="330" width="62" height="90" rx="6"/><rect x="394" y="330" width="62" height="90" rx="6"/></g>
    <g fill="none" stroke="${VIOLET}" stroke-width="4"><circle cx="55" cy="386" r="19"/><circle cx="425" cy="386" r="19"/></g>
    <g fill="#0B0520">${crowd}</g>`,
  );
}

export function drawGreenhouse(): string {
  const pots = repeatShape(4, (index) => {
    const x = 105 + index * 90;
    return `${drawPlant(x, 432, 0.62 + (index % 2) * 0.3, index % 2 ? GREEN : "#56B85C", 5 + index)}
      <path d="M${x - 30} 428h60l-9 54h-42z" fill="${[PINK, ORANGE, VIOLET, YELLOW][index]}"/>`;
  });
  const hangingPots = repeatShape(3, (index) => {
    const [x, y] = [120 + index * 120, index === 1 ? 170 : 230];
    return `<path d="M${x} 0V${y}" stroke="${DEEP_GREEN}" stroke-width="2"/>${drawPlant(x, y + 4, 0.42, GREEN)}
      <path d="M${x - 26} ${y}a26 28 0 0 0 52 0z" fill="${index === 1 ? PINK : CREAM}"/>`;
  });
  return createSvg(
    480,
    600,
    ["#8FE3FF", "#E4FFD0", LIME],
    `<circle cx="360" cy="110" r="64" fill="#FFF3B0"/>
    <path d="M0 200L240 30L480 200M0 200H480M0 340H480M240 30V600M120 115V600M360 115V600" fill="none" stroke="#FFF" stroke-width="7"/>
    ${hangingPots}<rect y="540" width="480" height="60" fill="#D98C5F"/>
    <path d="M50 488H430M90 490v70M390 490v70" stroke="#7A4A2E" stroke-width="13"/>${pots}
    ${drawPlant(0, 620, 2.1, DEEP_GREEN)}${drawPlant(490, 630, 1.9, DEEP_GREEN)}`,
  );
}

export function drawClimbingWall(): string {
  const holds = repeatShape(40, (index) => {
    const x = 40 + (index % 5) * 98 + (getNoise(index, 1) - 0.5) * 60;
    const y = 34 + Math.floor(index / 5) * 74 + (getNoise(index, 2) - 0.5) * 40;
    return `<g transform="translate(${x} ${y}) rotate(${getNoise(index, 3) * 360}) scale(${0.6 + getNoise(index, 4) * 0.7})">
      <path d="M-18 2Q-16-16 4-14Q22-10 17 6Q8 18-8 14z" fill="${getLoudColor(getNoise(index, 5) * 6)}"/><circle r="2.5" fill="${INK}" opacity=".5"/></g>`;
  });
  return createSvg(
    480,
    600,
    ["#F4EFFF", LILAC],
    `<path d="M0 0H190L90 300L0 380z" fill="${BLUE}" opacity=".55"/><path d="M480 120L330 380L400 600H480z" fill="${PINK}" opacity=".35"/>
    <path d="M0 380L90 300L230 600H0z" fill="${VIOLET}" opacity=".25"/>${holds}
    <g fill="${LIME}" stroke="${GREEN}" stroke-width="2"><circle cx="312" cy="142" r="17"/><circle cx="158" cy="216" r="16"/><circle cx="318" cy="424" r="15"/><circle cx="184" cy="484" r="15"/></g>
    <g fill="none"><path d="M266 258l36-50l9-60M222 262l-50 8l-13-48" stroke="#C98355" stroke-width="17"/>
    <path d="M252 346l58-2l2 60M228 348l-18 60l-20 56" stroke="${NIGHT}" stroke-width="26"/>
    <path d="M312 412l16-2M190 470l-16 2" stroke="${YELLOW}" stroke-width="16"/><path d="M244 272l-4 48" stroke="${PINK}" stroke-width="58"/></g>
    <rect x="228" y="336" width="24" height="28" rx="7" fill="${YELLOW}"/>
    <circle cx="244" cy="218" r="24" fill="${INK}"/><circle cx="232" cy="190" r="12" fill="${INK}"/>`,
  );
}

export function drawNoodles(): string {
  const noodles = repeatShape(
    7,
    (index) =>
      `<circle cx="${338 + getNoise(index) * 14}" cy="${222 + getNoise(index, 1) * 12}" r="${18 + index * 13}"/>`,
  );
  const onions = repeatShape(
    14,
    (index) =>
      `<circle cx="${300 + getNoise(index, 2) * 80}" cy="${185 + getNoise(index, 3) * 70}" r="6"/>`,
  );
  const eggs = repeatShape(
    2,
    (
      index,
    ) => `<g transform="translate(${440 - index * 22} ${208 + index * 72}) rotate(${60 + index * 40})">
      <ellipse rx="32" ry="42" fill="#FFF"/><circle cy="6" r="19" fill="${ORANGE}"/></g>`,
  );
  const stripes = repeatShape(14, (index) => `<path d="M${index * 90 - 450} 450l450-450"/>`);
  return createSvg(
    720,
    450,
    [PINK],
    `<g stroke="#FFF" stroke-width="30" opacity=".1" stroke-linecap="square">${stripes}</g>
    <circle cx="362" cy="238" r="190" fill="${INK}" opacity=".15"/><circle cx="350" cy="225" r="190" fill="${NIGHT}"/>
    <circle cx="350" cy="225" r="174" fill="${CREAM}"/><circle cx="350" cy="225" r="158" fill="#D9622B"/>
    <rect x="262" y="74" width="84" height="84" rx="4" fill="${DEEP_GREEN}" transform="rotate(-20 304 116)"/>
    <g fill="none" stroke="#FFE08A" stroke-width="9">${noodles}</g>${drawPlant(286, 290, 0.8, GREEN, 4).replace("scale", "rotate(-110) scale")}${eggs}
    <g fill="none" stroke="#56B85C" stroke-width="4">${onions}</g>
    <path d="M590 60L560 400M628 66L582 402" stroke="${YELLOW}" stroke-width="11"/>
    <circle cx="84" cy="110" r="52" fill="${BLUE}"/><circle cx="84" cy="110" r="40" fill="${LIME}"/>`,
  );
}
