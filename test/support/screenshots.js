const ANIMATION_DURATION_MS = 700;

/** Saves the page as `.screenshots/<name>.png`, where `name` is `<screen>.<state>`, once it has settled. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `.screenshots/${name}.png` });
}

/** Makes the next reads hang ("pending"), fail ("failing") or work again (null): see dev/browser/readFaults.js. */
export function setReadFault(page, fault) {
  return page.evaluate((value) => (window.readFault = value), fault);
}
