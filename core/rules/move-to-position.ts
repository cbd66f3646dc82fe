/** Returns `list` with `element` moved, or inserted, so that its index is `position`. */
export function moveToPosition<Element>(
  list: Element[],
  element: Element,
  position: number,
): Element[] {
  const otherElements = list.filter((other) => other !== element);
  return [...otherElements.slice(0, position), element, ...otherElements.slice(position)];
}
