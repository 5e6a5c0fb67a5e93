import { hasBackground, isOutOfFlow, isScrollable, isTransformed, listAncestors } from './elements';
import { listVisibleWords, type Word } from './words';

export interface LayoutProblem {
  kind:
    'broken word' | 'clipped' | 'horizontal overflow' | 'outside container' | 'outside safe area' | 'overlap';
  text: string;
}

interface Insets {
  top: number;
  bottom: number;
}

const TOLERANCE_PX = 0.5;

const AXES = [
  { start: 'left', end: 'right', overflow: 'overflowX' },
  { start: 'top', end: 'bottom', overflow: 'overflowY' },
] as const;
type Axis = (typeof AXES)[number];

function isWithin(box: DOMRect, bounds: DOMRect, { start, end }: Axis): boolean {
  return box[start] >= bounds[start] - TOLERANCE_PX && box[end] <= bounds[end] + TOLERANCE_PX;
}

function hasIntersection(first: DOMRect, second: DOMRect): boolean {
  return AXES.every(
    ({ start, end }) => Math.min(first[end], second[end]) - Math.max(first[start], second[start]) > 1,
  );
}

/** The whole text of the block that holds `element`, since a figure may be split into nested spans. */
function getBlockText(element: Element): string {
  const block = listAncestors(element).find((ancestor) => ancestor.tagName !== 'SPAN');
  return block?.textContent ?? '';
}

function findBoundsProblem(element: Element, box: DOMRect, axis: Axis, safeArea: DOMRect) {
  for (const ancestor of listAncestors(element)) {
    const overflow = getComputedStyle(ancestor)[axis.overflow];
    // Scrolling reaches the text, and a transform (a swiped row, a hidden toast) moves it on purpose.
    if (isScrollable(overflow) || isTransformed(ancestor)) return null;
    if (isWithin(box, ancestor.getBoundingClientRect(), axis)) continue;
    if (overflow !== 'visible') return 'clipped';
    if (hasBackground(ancestor)) return 'outside container';
  }
  return isWithin(box, safeArea, axis) ? null : 'outside safe area';
}

function findWordProblems({ element, boxes }: Word, safeArea: DOMRect): LayoutProblem[] {
  const kinds = boxes.flatMap((box) => AXES.map((axis) => findBoundsProblem(element, box, axis, safeArea)));
  const isBroken = new Set(boxes.map((box) => Math.round(box.top))).size > 1;
  return [...kinds, isBroken ? ('broken word' as const) : null]
    .filter((kind) => kind !== null)
    .map((kind) => ({ kind, text: getBlockText(element) }));
}

/** Whether only one of two intersecting words shows: the other is clipped, or an overlay separates them. */
function isEitherHidden(first: Element, second: Element, firstBox: DOMRect, secondBox: DOMRect): boolean {
  const unsharedAncestors = [
    ...listAncestors(first).filter((ancestor) => !ancestor.contains(second)),
    ...listAncestors(second).filter((ancestor) => !ancestor.contains(first)),
  ];
  const isClipped = unsharedAncestors.some((ancestor) => {
    const bounds = ancestor.getBoundingClientRect();
    const isClipping = getComputedStyle(ancestor).overflow !== 'visible';
    return isClipping && !(hasIntersection(firstBox, bounds) && hasIntersection(secondBox, bounds));
  });
  const isScrolling = unsharedAncestors.some((ancestor) =>
    isScrollable(getComputedStyle(ancestor).overflowY),
  );
  const isCovered = unsharedAncestors.some(isOutOfFlow) && unsharedAncestors.some(hasBackground);
  return isClipped || isScrolling || isCovered;
}

function findOverlaps(words: Word[]): LayoutProblem[] {
  const fragments = words.flatMap(({ element, boxes }) => boxes.map((box) => ({ element, box })));
  return fragments.flatMap((first, index) =>
    fragments
      .slice(index + 1)
      .filter((second) => first.element !== second.element && hasIntersection(first.box, second.box))
      .filter((second) => !isEitherHidden(first.element, second.element, first.box, second.box))
      .map((second) => ({
        kind: 'overlap' as const,
        text: `${getBlockText(first.element)} | ${getBlockText(second.element)}`,
      })),
  );
}

function isVerticalScrollView(element: Element): boolean {
  const { overflowX, overflowY } = getComputedStyle(element);
  return isScrollable(overflowY) && !isScrollable(overflowX);
}

function findHorizontalOverflows(): LayoutProblem[] {
  return [document.body, ...[...document.querySelectorAll('div')].filter(isVerticalScrollView)]
    .filter((element) => element.scrollWidth > element.clientWidth + 1)
    .map((element) => ({ kind: 'horizontal overflow', text: element.textContent.slice(0, 60) }));
}

export function findLayoutProblems(insets: Insets): LayoutProblem[] {
  const { clientWidth, clientHeight } = document.documentElement;
  const safeArea = new DOMRect(0, insets.top, clientWidth, clientHeight - insets.top - insets.bottom);
  const words = listVisibleWords();
  return [
    ...findHorizontalOverflows(),
    ...words.flatMap((word) => findWordProblems(word, safeArea)),
    ...findOverlaps(words),
  ];
}
