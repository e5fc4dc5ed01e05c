import { renderHook } from "@testing-library/react-native";
import { i18n } from "../../src/i18n";
import { useFormatters } from "../../src/i18n/useFormatters";

it.each([
  ["fr", "2020-03-01", "1er mars 2020"],
  ["fr", "2020-03-21", "21 mars 2020"],
  ["en", "2020-03-01", "1 March 2020"],
])("formats in %s the day %s as %s", async (language, date, expectedText) => {
  await i18n.changeLanguage(language);
  const { result } = renderHook(useFormatters);
  expect(result.current.formatDay(date, "long")).toBe(expectedText);
});
