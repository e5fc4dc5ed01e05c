/**
 * Runs in the page, so it uses no import. Returns one line for each visible text that is outside a
 * `Text` component, overflows a container or wraps inside a word.
 */
export function findLayoutFaults() {
  const TOLERANCE = 2;
  // A longer word, such as a link or an e-mail address, may have to wrap.
  const MAX_WORD_LENGTH = 20;
  const AXES = [
    { start: "left", end: "right", overflow: "overflowX" },
    { start: "top", end: "bottom", overflow: "overflowY" },
  ];

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function isOverflowing(element, axis) {
    const textBox = element.getBoundingClientRect();
    for (const ancestor of listAncestors(element)) {
      const style = getComputedStyle(ancestor);
      if (["auto", "scroll"].includes(style[axis.overflow])) return false;
      if (style.display === "contents") continue;
      const box = ancestor.getBoundingClientRect();
      if (textBox[axis.start] < box[axis.start] - TOLERANCE) return true;
      if (textBox[axis.end] > box[axis.end] + TOLERANCE) return true;
      if (["absolute", "fixed"].includes(style.position)) return false;
    }
    return false;
  }

  function isWrapped(textNode, { 0: word, index }) {
    const range = new Range();
    range.setStart(textNode, index);
    range.setEnd(textNode, index + word.length);
    const [firstBox, ...otherBoxes] = range.getClientRects();
    return otherBoxes.some((box) => box.top > firstBox.top + firstBox.height / 2);
  }

  function describeFaults(textNode) {
    const excerpt = JSON.stringify(textNode.data.slice(0, 60));
    // react-native-web gives every outermost Text a `dir` attribute.
    const textElement = textNode.parentElement.closest("[dir=auto]");
    if (!textElement) return [`${excerpt} is outside a Text component`];
    if (AXES.some((axis) => isOverflowing(textElement, axis))) return [`${excerpt} overflows`];
    if (getComputedStyle(textElement).webkitLineClamp !== "none") return [];
    return [...textNode.data.matchAll(/[^ \n/–-]+/g)]
      .filter((match) => match[0].length <= MAX_WORD_LENGTH && isWrapped(textNode, match))
      .map(([word]) => `${excerpt} wraps inside "${word}"`);
  }

  return [...document.body.querySelectorAll(":not(textarea, svg *)")]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && node.data !== "")
    .flatMap(describeFaults);
}
