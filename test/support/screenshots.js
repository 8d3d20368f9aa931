import { expect } from "@playwright/test";
import axe from "axe-core";

export const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
export const LARGE_ENGLISH_PHONE = { viewport: { width: 430, height: 932 }, locale: "en-GB" };

const ANIMATION_DURATION_MS = 500;
const IMAGE_FADE_DURATION_MS = 300;
const LARGE_TEXT_SCALE = 1.3;
// Expo shows this indicator whenever a file of the project changes, a screenshot included.
const HIDDEN_INDICATOR_CSS = ".__expo_fast_refresh { display: none !important; }";
// A phone scrolls by touch or by screen reader, not by keyboard focus.
const AXE_OPTIONS = { resultTypes: ["violations"], rules: { "scrollable-region-focusable": { enabled: false } } };

async function listSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate((options) => window.axe.run("body", options), AXE_OPTIONS);
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(
      ({ id, nodes }) =>
        `${id} (${nodes.length}): ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 200)}`,
    );
}

// An image outside the viewport loads lazily, so it is not awaited.
function waitForVisibleImages(page) {
  return page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, right, bottom, left } = image.getBoundingClientRect();
      return image.complete || bottom <= 0 || right <= 0 || top >= innerHeight || left >= innerWidth;
    }),
  );
}

/**
 * Saves the page as `.screenshots/<name>.png`, where `name` is `<screen>.<state>`, once it has settled.
 * A serious axe-core finding fails the test without stopping it.
 */
export async function captureScreen(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await waitForVisibleImages(page);
  await page.waitForTimeout(IMAGE_FADE_DURATION_MS);
  await page.screenshot({ path: `.screenshots/${name}.png`, style: HIDDEN_INDICATOR_CSS });
  expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
}

/** Captures the page as `name`, then at 320 x 568 as `<name>-small`, and restores its size. */
export async function captureBothSizes(page, name) {
  const viewport = page.viewportSize();
  await captureScreen(page, name);
  await page.setViewportSize(SMALL_PHONE.viewport);
  await captureScreen(page, `${name}-small`);
  await page.setViewportSize(viewport);
}

/** Approximates the phone's 130% text size on what is rendered now. Icons, the logo and the tab bar do not scale. */
export function enlargeText(page) {
  return page.evaluate((scale) => {
    const scalableTexts = [...document.querySelectorAll("div[dir], h1, span, input, textarea")]
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      })
      .filter(({ fontFamily, fontSize }) => /^Barlow(?!.*Italic)/.test(fontFamily) && fontSize > 11);
    for (const { element, fontSize, lineHeight } of scalableTexts) {
      Object.assign(element.style, { fontSize: `${fontSize * scale}px`, lineHeight: `${lineHeight * scale}px` });
    }
  }, LARGE_TEXT_SCALE);
}

/** Makes the next reads hang ("pending"), fail ("failing") or work again (null): see dev/browser/readFaults.js. */
export function setReadFault(page, fault) {
  return page.evaluate((value) => (window.readFault = value), fault);
}

export function selectTab(page, name) {
  return page.getByRole("tab", { name, exact: true }).click();
}

export function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
}

/** Sets the "location", "camera" or "photos" permission of dev/browser to `status`, from the next page load. */
export function setPermission(page, name, status) {
  return page.addInitScript(([key, value]) => localStorage.setItem(key, value), [`preview.${name}Permission`, status]);
}
