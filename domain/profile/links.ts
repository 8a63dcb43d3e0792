import { z } from "zod";

const MAX_LINK_LENGTH = 300;

/**
 * A host with a dot and no credentials, which could disguise it. `isHttpsLinkAt` in firestore.rules
 * has the same pattern.
 */
const HTTPS_LINK_PATTERN = /^https:\/\/[^\s/?#@\\.]+(\.[^\s/?#@\\.]+)+([/?#]\S*)?$/i;

/** A colon before digits starts a port, as in `lab.example:8443`. */
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(?!\d)/i;

/** Adds the scheme that people leave out, and lower-cases it, as Android's intents require. */
function normalizeLink(text: string): string {
  if (text === "") return text;
  return SCHEME_PATTERN.test(text) ? text.replace(/^https:/i, "https:") : `https://${text}`;
}

function isHttpsLink(link: string): boolean {
  return link.length <= MAX_LINK_LENGTH && HTTPS_LINK_PATTERN.test(link) && !/\p{Cc}/u.test(link);
}

/** An https URL, or an empty string for a field that was left blank. */
export const linkFieldSchema = z
  .string()
  .trim()
  .transform(normalizeLink)
  .refine((link) => link === "" || isHttpsLink(link), "notHttps");

/** `https://www.maya.example/` reads as `maya.example`. */
export function formatLinkLabel(link: string): string {
  return link.replace(/^https:\/\/(www\.)?/i, "").replace(/\/$/, "");
}
