import { buildLegalDocument } from "../../domain/legal/documents.js";
import { renderSection } from "../components.js";
import { html } from "../html.js";
import { buildAssetUrl } from "../urls.js";

/** `name` is "terms" or "privacy". */
export function buildLegalPage(view, name) {
  const { language, settings } = view;
  const { title, revision, sections } = buildLegalDocument(name, { language, contactEmail: settings.contactEmail });
  return {
    title,
    description: revision,
    imageUrl: buildAssetUrl(view, "icon.png"),
    content: [
      html`<h1>${title}</h1>`,
      html`<p class="overline">${revision}</p>`,
      sections.map(({ heading, paragraphs }) => renderSection(heading, paragraphs.join("\n"))),
    ],
  };
}

/** Tells a user who no longer has the app how to have their account deleted. */
export function buildDeletionPage(view) {
  const { contactEmail } = view.settings;
  const { title, inApp, byEmail, scope } = view.texts.deletion;
  const mailUrl = `mailto:${contactEmail}?subject=${encodeURIComponent(byEmail.subject)}`;
  return {
    title,
    description: inApp.text,
    imageUrl: buildAssetUrl(view, "icon.png"),
    content: [
      html`<h1>${title}</h1>`,
      html`<div class="card">${renderSection(inApp.heading, inApp.text)}</div>`,
      html`<div class="card">
        ${renderSection(byEmail.heading, byEmail.formatText(contactEmail))}
        <a class="button" href="${mailUrl}">${byEmail.action}</a>
      </div>`,
      renderSection(scope.heading, scope.text),
    ],
  };
}
