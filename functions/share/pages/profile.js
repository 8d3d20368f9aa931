import { renderAvatar, renderFigures, renderHero, renderParagraphs, renderUserName } from "../components.js";
import { html } from "../html.js";
import { buildImageUrl } from "../urls.js";

const COUNT_FIELDS = ["vehicle_count", "gathering_count", "friend_count"];
const DEFAULT_BANNER_FILE_NAME = "mixed-1.jpg";

export function buildProfilePage(view, user) {
  const texts = view.texts.profile;
  const heading = html`${renderAvatar(user)}
    <h1>${renderUserName(view, user)}</h1>
    <p>@${user.handle}</p>`;
  const pluralRules = new Intl.PluralRules(view.language);
  const figures = COUNT_FIELDS.map((field) => {
    const [singular, plural] = texts.counts[field];
    return { value: user[field], label: pluralRules.select(user[field]) === "one" ? singular : plural };
  });
  return {
    title: `${user.display_name} (@${user.handle})`,
    description: user.bio || texts.defaultDescription,
    imageUrl: buildImageUrl(view, user.avatar_url ?? user.banner_url, DEFAULT_BANNER_FILE_NAME),
    appPath: view.path,
    content: [
      renderHero(buildImageUrl(view, user.banner_url, DEFAULT_BANNER_FILE_NAME), heading),
      renderParagraphs(user.bio),
      renderFigures(view, figures),
    ],
  };
}
