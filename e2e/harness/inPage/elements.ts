/** `element`, then its ancestors up to and including the body. */
export function listAncestors(element: Element): Element[] {
  const parent = element.parentElement;
  return parent && element !== document.body ? [element, ...listAncestors(parent)] : [element];
}

export function hasBackground(element: Element): boolean {
  return getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)';
}

export function isOutOfFlow(element: Element): boolean {
  return ['absolute', 'fixed', 'sticky'].includes(getComputedStyle(element).position);
}

export function isTransformed(element: Element): boolean {
  return !new DOMMatrix(getComputedStyle(element).transform).isIdentity;
}

export function isScrollable(overflow: string): boolean {
  return overflow === 'auto' || overflow === 'scroll';
}
