import { parseCoordinate } from "../../src/domain/coordinateText";

describe("parseCoordinate", () => {
  it.each([
    ["3.848", 3.848],
    [" 3,848 ", 3.848],
    ["3,", 3],
    ["-1", -1],
  ])("reads %j as %d", (text, expected) => {
    expect(parseCoordinate(text, 90)).toBe(expected);
  });

  it.each(["", ",", "3,8,4", "1e1", "north", "90.1"])("returns null for %j", (text) => {
    expect(parseCoordinate(text, 90)).toBeNull();
  });
});
