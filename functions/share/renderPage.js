import { idSchema } from "../domain/schemas/common.js";
import { findDocument } from "../lib/documents.js";
import { renderLayout } from "./layout.js";
import { buildGatheringPage } from "./pages/gathering.js";
import { buildDeletionPage, buildLegalPage } from "./pages/legal.js";
import { buildHomePage, buildNotFoundPage } from "./pages/message.js";
import { buildProfilePage } from "./pages/profile.js";
import { buildVehiclePage } from "./pages/vehicle.js";
import { ENGLISH_TEXTS } from "./texts/english.js";
import { FRENCH_TEXTS } from "./texts/french.js";

const TEXTS = { fr: FRENCH_TEXTS, en: ENGLISH_TEXTS };

const STATIC_PAGE_BUILDERS = new Map([
  ["", buildHomePage],
  ["terms", (view) => buildLegalPage(view, "terms")],
  ["privacy", (view) => buildLegalPage(view, "privacy")],
  ["delete-account", buildDeletionPage],
]);

const DOCUMENT_PAGES = new Map([
  ["gatherings", { ownerField: "organiser_id", buildPage: buildGatheringPage }],
  ["vehicles", { ownerField: "owner_id", buildPage: buildVehiclePage }],
  ["users", { ownerField: null, buildPage: buildProfilePage }],
]);

function isPublicUser(user) {
  return user !== null && !user.is_hidden && !user.is_suspended && !user.deleted_at;
}

// The gatherings of a deleted account have a null `ownerId`.
function findOwner(db, ownerId) {
  return ownerId === null ? null : findDocument(db.doc(`users/${ownerId}`));
}

async function findDocumentPage(db, view) {
  const [collection, id, ...extraSegments] = view.path.split("/");
  if (!DOCUMENT_PAGES.has(collection) || !idSchema.safeParse(id).success || extraSegments.length > 0) {
    return null;
  }
  const { ownerField, buildPage } = DOCUMENT_PAGES.get(collection);
  const document = await findDocument(db.doc(`${collection}/${id}`));
  if (!document || document.is_hidden) {
    return null;
  }
  const owner = ownerField ? await findOwner(db, document[ownerField]) : document;
  return isPublicUser(owner) ? buildPage(view, document, owner) : null;
}

/**
 * Resolves to the `{ status, body }` of the page at `path`, such as "gatherings/abc". A page builder receives the
 * `view` built here, and returns `{ title, description, imageUrl, content, appPath? }`.
 */
export async function renderPage({ db, now, settings }, { path, language }) {
  const view = { path, language, texts: TEXTS[language], settings, now };
  const page = STATIC_PAGE_BUILDERS.get(path)?.(view) ?? (await findDocumentPage(db, view));
  return { status: page ? 200 : 404, body: renderLayout(view, page ?? buildNotFoundPage(view)).source };
}
