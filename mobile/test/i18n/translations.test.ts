import { en } from "../../src/i18n/en";
import { fr } from "../../src/i18n/fr";

function flattenStrings(value, path = "") {
  if (typeof value === "string") return [[path, value]];
  return Object.entries(value).flatMap(([key, child]) => flattenStrings(child, `${path}.${key}`));
}

function getPlaceholdersByKey(strings) {
  return Object.fromEntries(
    flattenStrings(strings).map(([key, text]) => [key, new Set(text.match(/{{(?!count)\w+}}/g))]),
  );
}

it("has the same keys and placeholders in both languages", () => {
  expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
});

it("has no empty string", () => {
  expect(flattenStrings({ en, fr }).filter(([, text]) => text.trim() === "")).toEqual([]);
});

it("uses typographic apostrophes", () => {
  expect(flattenStrings({ en, fr }).filter(([, text]) => text.includes("'"))).toEqual([]);
});

it("keeps French punctuation on the line of its word", () => {
  expect(flattenStrings(fr).filter(([, text]) => / [?!:;»]|« |\p{L}[?!]/u.test(text))).toEqual([]);
});
