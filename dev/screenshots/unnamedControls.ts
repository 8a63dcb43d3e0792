import type { Page } from "playwright-core";

/** Matches a line of an ARIA snapshot that has a control's role and no quoted name. */
const UNNAMED_CONTROL =
  /^\s*- (button|link|tab|switch|checkbox|radio|slider|textbox|searchbox|menuitem)\b(?! ")/;

/** Lists the controls that a screen reader cannot name, each after the line that precedes it. */
export async function findUnnamedControls(page: Page): Promise<string[]> {
  const lines = (await page.locator("body").ariaSnapshot()).split("\n");
  return lines.flatMap((line, index) =>
    UNNAMED_CONTROL.test(line) ? [`${line.trim()} (after ${lines[index - 1]?.trim()})`] : [],
  );
}
