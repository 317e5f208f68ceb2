import { Dimensions, type ScaledSize, type TextProps } from 'react-native';

/** react-native-web sets `dir` on `Text` and `TextInput`, and renders nested `Text` as a span. */
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';

/** The part of React's tree node that leads from a DOM element to its components' props. */
interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from the nearest component with one. */
function getMaxMultiplier(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Sets the variables that the `data-font-scaled` rule in preview.css applies. */
function scaleTextElements(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  for (const element of elements) delete element.dataset.fontScaled;
  const baseSizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of baseSizes) {
    const multiplier = Math.min(fontScale, getMaxMultiplier(element));
    const scaleLength = (length: string): string =>
      length === 'normal' ? length : `${parseFloat(length) * multiplier}px`;
    element.style.setProperty('--font-size', scaleLength(fontSize));
    element.style.setProperty('--line-height', scaleLength(lineHeight));
    element.dataset.fontScaled = '';
  }
}

function reportFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  // Changed in place, because `useWindowDimensions` compares the result by identity.
  Dimensions.get = (name): ScaledSize => Object.assign(getDimensions(name), { fontScale });
}

/** Simulates the system's font size setting, which react-native-web fixes at 1. */
export function applyFontScale(fontScale: number): void {
  reportFontScale(fontScale);
  new MutationObserver(() => scaleTextElements(fontScale)).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}
