const MAX_PREFIX_LENGTH = 20;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
};

/** Lower-cases `text` and removes its accents and apostrophes. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, "")
    .replace(/[^ -~]/gu, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** The normalised words of `text`, each cut to the longest prefix that is indexed. */
export function splitSearchWords(text: string): string[] {
  const words = normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => [...word].slice(0, MAX_PREFIX_LENGTH).join(""));
}

/** Every beginning of every word of `text`. */
export function listSearchPrefixes(text: string): string[] {
  const prefixes = splitSearchWords(text).flatMap((word) =>
    [...word].map((_, index, letters) => letters.slice(0, index + 1).join("")),
  );
  return [...new Set(prefixes)];
}
