import type { TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web passes neither scaling prop to the DOM, so they are read from the element's React fiber. */
function getMaxFontScale(element: Element): number | null {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return null;
}

/** Like a phone's text size setting, text-size-adjust scales font sizes and line heights and nothing else. */
function scaleTextElements(): void {
  const fontScale = window.previewControls?.fontScale ?? 1;
  for (const element of document.querySelectorAll<HTMLElement>('body [dir], input')) {
    const scale = Math.min(fontScale, getMaxFontScale(element) ?? fontScale);
    element.style.setProperty('text-size-adjust', `${scale * 100}%`);
  }
}

const observer = new MutationObserver(scaleTextElements);

export function setFontScale(fontScale: number): void {
  if (fontScale === (window.previewControls?.fontScale ?? 1)) return;
  window.previewControls = { ...window.previewControls, fontScale };
  window.visualViewport?.dispatchEvent(new Event('resize'));
  scaleTextElements();
  if (fontScale === 1) observer.disconnect();
  else observer.observe(document.body, { subtree: true, childList: true });
}
