import { html } from "./html.js";
import { buildAssetUrl, buildPageUrl } from "./urls.js";

const APP_NAME = "Pleins Phares";

function renderHead(view, { title, description, imageUrl }) {
  return html`<head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="dark" />
    <title>${title} · ${APP_NAME}</title>
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="${APP_NAME}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:image" content="${imageUrl}" />
    <meta property="og:url" content="${buildPageUrl(view, view.path)}" />
    <meta name="twitter:card" content="summary_large_image" />
    <link rel="icon" href="${buildAssetUrl(view, "icon.png")}" />
    <link rel="stylesheet" href="${buildAssetUrl(view, "layout.css")}" />
    <link rel="stylesheet" href="${buildAssetUrl(view, "components.css")}" />
  </head>`;
}

function renderStoreLinks({ texts, settings: { appStoreUrl, playStoreUrl } }) {
  if (!appStoreUrl && !playStoreUrl) {
    return null;
  }
  return html`<section class="card">
    <div>
      <h2>${texts.install.title}</h2>
      <p>${texts.install.message}</p>
    </div>
    <div class="row">
      ${appStoreUrl && html`<a class="button secondary" href="${appStoreUrl}">App Store</a>`}
      ${playStoreUrl && html`<a class="button secondary" href="${playStoreUrl}">Google Play</a>`}
    </div>
  </section>`;
}

function renderFooter(view) {
  const { footer, otherLanguage } = view.texts;
  const translationUrl = buildPageUrl({ ...view, language: otherLanguage.code }, view.path);
  return html`<footer>
    <a href="${buildPageUrl(view, "terms")}">${footer.terms}</a>
    <a href="${buildPageUrl(view, "privacy")}">${footer.privacy}</a>
    <a href="${buildPageUrl(view, "delete-account")}">${footer.deletion}</a>
    <a href="${translationUrl}" lang="${otherLanguage.code}">${otherLanguage.name}</a>
  </footer>`;
}

function renderOpenButton({ texts, settings }, appPath) {
  return html`<nav class="bottom-bar">
    <a class="button" href="${settings.appUrlPrefix + appPath}">${texts.openApp}</a>
  </nav>`;
}

/** The document around a `page`. One that has an `appPath` offers to install the app and to open that path in it. */
export function renderLayout(view, page) {
  const hasAppLink = page.appPath !== undefined;
  return html`<!doctype html>
    <html lang="${view.language}">
      ${renderHead(view, page)}
      <body>
        <header>
          <a class="brand" href="${buildPageUrl(view, "")}"
            ><img src="${buildAssetUrl(view, "logo.svg")}" alt="" />${APP_NAME}</a
          >
        </header>
        <main>${page.content} ${hasAppLink && renderStoreLinks(view)}</main>
        ${renderFooter(view)} ${hasAppLink && renderOpenButton(view, page.appPath)}
      </body>
    </html>`;
}
