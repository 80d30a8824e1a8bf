import { i18n } from '@dangbeon/locales';

const MIN_TARGET_SIZE = 44;
const NAMESPACES = Object.keys(i18n.getResourceBundle('en', 'translation'));

const RAW_TEXT_PATTERNS = {
  'translation key': new RegExp(`\\b(${NAMESPACES.join('|')})\\.\\w+`, 'i'),
  placeholder: /\{\{|\$t\(/,
  // The e-mail address of a test user starts with a UUID.
  uuid: /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(?!@)/i,
  'ISO instant': /\d{4}-\d\d-\d\dT\d\d/,
  'JavaScript value': /\b(undefined|null|NaN|Invalid Date)\b|\[object /,
};

/** Runs in the page. Lists visible text outside the viewport, unless a parent scrolls sideways. */
function listOverflowingText() {
  function isInHorizontalScroller(element) {
    if (!element) return false;
    const { overflowX, overflowY } = getComputedStyle(element);
    const isScroller = overflowX === 'auto' && overflowY === 'hidden';
    return isScroller || isInHorizontalScroller(element.parentElement);
  }

  // react-native-web gives `dir` to each Text and TextInput.
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (
        (left < -1 || right > window.innerWidth + 1) &&
        element.checkVisibility({ visibilityProperty: true }) &&
        !isInHorizontalScroller(element)
      );
    })
    .map((element) => `horizontal overflow: ${element.textContent}`);
}

/** Runs in the page. Width is not checked, because seven day columns share a narrow screen. */
function listShortTargets(minHeight) {
  return [...document.querySelectorAll('[role=button], [role=radio], [role=checkbox], [role=tab]')]
    .filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) && element.offsetHeight < minHeight,
    )
    .map(
      (element) => `${element.offsetHeight} px target: ${element.ariaLabel ?? element.innerText}`,
    );
}

/** Returns a description of each overflow, small touch target and raw value on the visible screen. */
export async function listScreenDefects(page) {
  const text = await page.locator('body').innerText();
  const rawTexts = Object.entries(RAW_TEXT_PATTERNS)
    .filter(([, pattern]) => pattern.test(text))
    .map(([name, pattern]) => `raw ${name}: ${pattern.exec(text)[0]}`);
  return [
    ...rawTexts,
    ...(await page.evaluate(listOverflowingText)),
    ...(await page.evaluate(listShortTargets, MIN_TARGET_SIZE)),
  ];
}
