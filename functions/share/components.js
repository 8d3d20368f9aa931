// The fragments that several pages share.
import { getRenditionUrl } from "../domain/media.js";
import { html } from "./html.js";
import { buildPageUrl } from "./urls.js";

export function renderHero(imageUrl, content) {
  return html`<div class="hero">
    ${imageUrl && html`<img class="cover" src="${imageUrl}" alt="" />`}
    <div class="hero-content">${content}</div>
  </div>`;
}

export function renderParagraphs(text) {
  return text
    .split("\n")
    .filter(Boolean)
    .map((line) => html`<p>${line}</p>`);
}

export function renderSection(heading, text) {
  return (
    text &&
    html`<section>
      <h2>${heading}</h2>
      ${renderParagraphs(text)}
    </section>`
  );
}

export function renderRow({ leading, title, subtitle }) {
  return html`<div class="row">
    ${leading}
    <div><strong>${title}</strong><small>${subtitle}</small></div>
  </div>`;
}

export function renderAvatar({ avatar_url: avatarUrl, display_name: name }) {
  const [initial] = name;
  return avatarUrl
    ? html`<img class="avatar" src="${getRenditionUrl(avatarUrl, "thumbnail")}" alt="" />`
    : html`<span class="avatar" aria-hidden="true">${initial.toUpperCase()}</span>`;
}

export function renderUserName({ texts }, user) {
  const badge = html`<span class="certified" role="img" aria-label="${texts.certified}">✓</span>`;
  return html`${user.display_name} ${user.certified && badge}`;
}

export function renderUserLink(view, user, subtitle) {
  const row = renderRow({ leading: renderAvatar(user), title: renderUserName(view, user), subtitle });
  return html`<a class="user-link" href="${buildPageUrl(view, `users/${user.id}`)}">${row}</a>`;
}

/** `figures` is a list of `{ value, unit?, label }`. */
export function renderFigures({ language }, figures) {
  const items = figures.map(
    ({ value, unit, label }) => html`<li><b>${value.toLocaleString(language)}</b> ${unit}<small>${label}</small></li>`,
  );
  return (
    items.length > 0 &&
    html`<ul class="card figures">
      ${items}
    </ul>`
  );
}
