import type { Page } from "playwright-core";

const LARGE_FONT_SCALE = 2;
const ANIMATION_ID = "fontScale";

/** The part of a React fiber that holds a component's props. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page. react-native-web drops the font scaling props, so they are read from each
 * element's fibers. An animation overrides inline styles without changing what React rendered.
 */
function applyFontScale([fontScale, id]: readonly [number, string]): void {
  const elements = document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea");
  const keyframes = Array.from(elements, (element) => {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"));
    let isAllowed: boolean | undefined;
    let maxScale: number | undefined;
    for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      isAllowed ??= fiber.memoizedProps?.allowFontScaling;
      maxScale ??= fiber.memoizedProps?.maxFontSizeMultiplier;
    }
    const scale = isAllowed === false ? 1 : Math.min(fontScale, maxScale || fontScale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: lineHeight === "normal" ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
    };
  });
  elements.forEach((element, index) =>
    element.animate(keyframes[index] ?? null, { id, fill: "forwards" }),
  );
}

/**
 * Scales the text now on the page to 200%, as a phone's text size setting does.
 * `useWindowDimensions().fontScale` stays 1.
 */
export function enlargeText(page: Page): Promise<void> {
  return page.evaluate(applyFontScale, [LARGE_FONT_SCALE, ANIMATION_ID] as const);
}

export function restoreTextSize(page: Page): Promise<void> {
  return page.evaluate((id) => {
    for (const animation of document.getAnimations()) if (animation.id === id) animation.cancel();
  }, ANIMATION_ID);
}
