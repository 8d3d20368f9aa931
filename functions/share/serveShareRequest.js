import { readdirSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { DAY_MS } from "../domain/durations.js";
import { DEFAULT_LANGUAGE, LANGUAGES } from "../domain/languages.js";
import { buildAndroidAssociation, buildAppleAssociation } from "./associationFiles.js";
import { renderPage } from "./renderPage.js";

const SHARE_DIRECTORY = fileURLToPath(new URL(".", import.meta.url));
const ASSET_PATHS = readdirSync(`${SHARE_DIRECTORY}assets`).map((fileName) => `assets/${fileName}`);
const ALLOWED_METHODS = ["GET", "HEAD"];

async function sendPage(context, response, pageRequest) {
  const { origin } = new URL(context.settings.baseUrl);
  const { status, body } = await renderPage(context, pageRequest);
  response.set({
    // A postponement or a moderator's decision must show on the next visit.
    "Cache-Control": "no-cache",
    "Content-Security-Policy": `default-src 'none'; img-src *; style-src ${origin}; font-src ${origin}; base-uri 'none'; frame-ancestors 'none'`,
  });
  response.status(status).send(body);
}

/** The HTTP handler of the `share` function. `context` is `{ db, now, settings }`. */
export async function serveShareRequest(context, request, response) {
  const path = request.path.replace(/^\/|\/$/g, "");
  response.set({ "X-Robots-Tag": "noindex", "X-Content-Type-Options": "nosniff", "Referrer-Policy": "no-referrer" });

  if (!ALLOWED_METHODS.includes(request.method)) {
    response.set("Allow", ALLOWED_METHODS.join(", ")).sendStatus(405);
  } else if (path === ".well-known/apple-app-site-association") {
    response.json(buildAppleAssociation(context.settings));
  } else if (path === ".well-known/assetlinks.json") {
    response.json(buildAndroidAssociation(context.settings));
  } else if (ASSET_PATHS.includes(path)) {
    response.sendFile(path, { root: SHARE_DIRECTORY, maxAge: DAY_MS });
  } else {
    // Accept-Language is ignored: a chat's preview would be in the language of its crawler, not of its readers.
    const language = LANGUAGES.includes(request.query.lang) ? request.query.lang : DEFAULT_LANGUAGE;
    await sendPage(context, response, { path, language });
  }
}
