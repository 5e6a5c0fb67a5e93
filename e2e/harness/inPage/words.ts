/** A run of text that has no line break opportunity, and where it is drawn. */
export interface Word {
  text: string;
  element: Element;
  /** One per line, so more than one means that the word is broken. */
  boxes: DOMRect[];
}

const WORD_PATTERN =
  /[\p{Script=Han}\p{Extended_Pictographic}]|[^ \n\t/–—\p{Script=Han}\p{Extended_Pictographic}-]+/gu;

// A text box includes the font's ascent and descent, which overlap between tightly set lines.
const BLANK_FRACTION_PER_EDGE = 0.2;

function getGlyphBox({ x, y, width, height }: DOMRect): DOMRect {
  const blankHeight = height * BLANK_FRACTION_PER_EDGE;
  return new DOMRect(x, y + blankHeight, width, height - 2 * blankHeight);
}

export function listVisibleWords(): Word[] {
  const words: Word[] = [];
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!element?.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    for (const { 0: text, index } of (node.textContent ?? '').matchAll(WORD_PATTERN)) {
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      const boxes = [...range.getClientRects()].filter((box) => box.width > 0).map(getGlyphBox);
      words.push({ text, element, boxes });
    }
  }
  return words;
}
