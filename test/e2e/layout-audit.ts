/** Runs in the page. Describes each layout fault inside `root`. */
export function findLayoutFaults(root, language) {
  const TOLERANCE_PX = 1.5;
  const CONTROL_ROLES = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab'];
  const faults = new Set();

  function listWords() {
    const words = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      for (const match of node.data.matchAll(/[\p{L}\p{M}\p{N}:]+/gu)) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const rects = [...range.getClientRects()].filter((rect) => rect.width > 0);
        const element = node.parentElement;
        const isVisible = rects.length > 0 && element.checkVisibility({ opacityProperty: true });
        if (isVisible) words.push({ text: match[0], element, rects, style: getComputedStyle(element) });
      }
    }
    return words;
  }

  function findScroller(element) {
    if (element === root || /auto|scroll/.test(getComputedStyle(element).overflowY)) return element;
    return findScroller(element.parentElement);
  }

  function isClipped({ element, rects: [rect] }) {
    const scroller = findScroller(element);
    for (let ancestor = element; ancestor !== scroller; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      // An excerpt is cut on purpose, with an ellipsis.
      if (style.textOverflow === 'ellipsis') return false;
      const box = ancestor.getBoundingClientRect();
      const overflow = Math.max(
        box.left - rect.left,
        rect.right - box.right,
        box.top - rect.top,
        rect.bottom - box.bottom,
      );
      if (style.overflowX === 'hidden' && overflow > TOLERANCE_PX) return true;
    }
    return rect.left < -TOLERANCE_PX || rect.right > innerWidth + TOLERANCE_PX;
  }

  /** A text rectangle spans the font's whole line box, which is 2.45 em in Amiri Quran. Letters fill about 1.2 em. */
  function getGlyphBox({ rects: [rect], style }) {
    const inset = (rect.height - 1.2 * parseFloat(style.fontSize)) / 2;
    return { left: rect.left, right: rect.right, top: rect.top + inset, bottom: rect.bottom - inset };
  }

  function areOverlapping(first, second) {
    const a = getGlyphBox(first);
    const b = getGlyphBox(second);
    const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
    if (width <= TOLERANCE_PX || height <= TOLERANCE_PX || first.element === second.element) return false;
    return findScroller(first.element) === findScroller(second.element);
  }

  const words = listWords();
  for (const word of words) {
    if (parseFloat(word.style.fontSize) < 12) faults.add(`Text under 12 px: ${word.text}`);
    if (word.rects.some((rect) => rect.top !== word.rects[0].top)) faults.add(`Broken across lines: ${word.text}`);
    if (isClipped(word)) faults.add(`Clipped: ${word.text}`);
    if (language === 'bn' && /[0-9]/.test(word.text)) faults.add(`Latin digits: ${word.text}`);
  }

  const wholeWords = words.filter(({ style }) => style.textOverflow !== 'ellipsis');
  wholeWords.forEach((word, index) => {
    const other = wholeWords.slice(index + 1).find((candidate) => areOverlapping(word, candidate));
    if (other) faults.add(`Overlapping: ${word.text} and ${other.text}`);
  });

  for (const control of root.querySelectorAll(['input', ...CONTROL_ROLES.map((role) => `[role=${role}]`)].join())) {
    const { width, height } = control.getBoundingClientRect();
    if (width > 0 && Math.min(width, height) < 43.5)
      faults.add(`Under 44 px: ${control.ariaLabel ?? control.textContent}`);
  }
  return [...faults];
}
