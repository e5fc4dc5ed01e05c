import {
  appendOlderPage,
  mergeNewestPage,
  prependMessage,
} from "../../src/hooks/requests/threadPages";

function buildPage(ids, nextCursor = null) {
  return { items: ids.map((id) => ({ id })), nextCursor };
}

describe("mergeNewestPage", () => {
  it("keeps the older messages and their cursor when the page overlaps them", () => {
    const thread = mergeNewestPage(buildPage([4, 3, 2], "before-2"), buildPage([5, 4], "before-4"));
    expect(thread).toEqual(buildPage([5, 4, 3, 2], "before-2"));
  });

  it("drops the older messages when a gap separates them from the page", () => {
    const newestPage = buildPage([9, 8], "before-8");
    expect(mergeNewestPage(buildPage([9, 2, 1]), newestPage)).toEqual(newestPage);
  });

  it("drops erased messages when the page is the whole thread", () => {
    expect(mergeNewestPage(buildPage([2, 1]), buildPage([2]))).toEqual(buildPage([2]));
  });
});

describe("appendOlderPage", () => {
  it("adds the page after the oldest message", () => {
    const thread = appendOlderPage(buildPage([4, 3], "before-3"), "before-3", buildPage([2, 1]));
    expect(thread).toEqual(buildPage([4, 3, 2, 1]));
  });

  it("ignores a page for another cursor", () => {
    const thread = buildPage([9, 8], "before-8");
    expect(appendOlderPage(thread, "before-3", buildPage([2, 1]))).toBe(thread);
  });
});

describe("prependMessage", () => {
  it("adds a message that arrives twice once", () => {
    const thread = prependMessage(prependMessage(buildPage([1]), { id: 2 }), { id: 2 });
    expect(thread).toEqual(buildPage([2, 1]));
  });
});
