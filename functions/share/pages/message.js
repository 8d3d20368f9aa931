import { renderHero } from "../components.js";
import { html } from "../html.js";
import { buildAssetUrl } from "../urls.js";

function buildMessagePage(view, { title, message }) {
  const imageUrl = buildAssetUrl(view, "mixed-2.jpg");
  return {
    title,
    description: message,
    imageUrl,
    appPath: "",
    content: [renderHero(imageUrl, html`<h1>${title}</h1>`), html`<p>${message}</p>`],
  };
}

export function buildHomePage(view) {
  return buildMessagePage(view, view.texts.home);
}

export function buildNotFoundPage(view) {
  return buildMessagePage(view, view.texts.notFound);
}
