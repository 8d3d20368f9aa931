import { renderFigures, renderHero, renderParagraphs, renderUserLink } from "../components.js";
import { html } from "../html.js";
import { buildImageUrl } from "../urls.js";

const FIGURE_FIELDS = ["power_hp", "torque_nm", "zero_to_100_s", "top_speed_kmh"];

export function buildVehiclePage(view, vehicle, owner) {
  const { make, model, year, category } = vehicle;
  const texts = view.texts.vehicle;
  const title = `${make} ${model}`;
  const [photoUrl] = vehicle.photo_urls;
  // A default cover shows other vehicles, which a reader would take for this one.
  const imageUrl = buildImageUrl(view, photoUrl, "icon.png");
  const figures = FIGURE_FIELDS.filter((field) => vehicle[field]).map((field) => ({
    value: vehicle[field],
    ...texts.figures[field],
  }));
  const power = vehicle.power_hp && `${vehicle.power_hp} ${texts.figures.power_hp.unit}`;
  return {
    title,
    description: [year, power, texts.formatOwner(owner.display_name)].filter(Boolean).join(" · "),
    imageUrl,
    appPath: view.path,
    content: [
      renderHero(
        photoUrl && imageUrl,
        html`<span class="badge ${category}">${year}</span>
          <h1>${title}</h1>`,
      ),
      renderFigures(view, figures),
      renderParagraphs(vehicle.description),
      html`<div class="card">${renderUserLink(view, owner, `@${owner.handle}`)}</div>`,
    ],
  };
}
