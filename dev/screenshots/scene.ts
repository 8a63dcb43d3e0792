import type { Page } from "playwright-core";
import type { i18n } from "@/locales/i18n";

export interface SceneContext {
  page: Page;
  /** Translates into the language of this run, for finding controls by their label. */
  t: typeof i18n.t;
  /** Saves the page as it is now: in both themes and with 200% text, or once if it is narrow. */
  capture(stateName: string): Promise<void>;
  /** Presses the last visible button, tab or link with this accessible name. */
  press(name: string | RegExp): Promise<void>;
  /** Holds the last visible element with this text. */
  longPressText(text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
}

/** One visit to the preview, which captures one or more states. */
export interface Scene {
  name: string;
  /** The handle of a seeded user, or null to start signed out. */
  login: string | null;
  /** A screen's link path, from its `feature.ts`. Defaults to the Feed. */
  path?: string;
  /** Runs before the page opens, for example to write data or to hold back requests. */
  prepare?(page: Page): Promise<void>;
  play(context: SceneContext): Promise<void>;
}

/** Matches the requests of Firestore listeners, for `page.route`. */
export const FIRESTORE_LISTEN_URL = /Firestore\/Listen/;
