import { METROPOLITAN_TIME_ZONE } from "../../domain/areas.js";
import { formatDate, formatDateTime, formatTime, toLocalDate } from "../../domain/dates.js";
import { getDefaultCoverIndex, getGatheringPhase, isGatheringActive } from "../../domain/gatherings.js";
import { getTimeZoneName } from "../../domain/timeZoneNames.js";
import { renderHero, renderRow, renderSection, renderUserLink } from "../components.js";
import { html } from "../html.js";
import { buildImageUrl } from "../urls.js";

function formatSchedule({ starts_at, ends_at, time_zone: timeZone }, language) {
  const options = { language, timeZone };
  const lastDay = ["weekday", "withYear"].map((style) => formatDate(ends_at, { ...options, style })).join(" ");
  const isSingleDay = toLocalDate(starts_at, timeZone) === toLocalDate(ends_at, timeZone);
  const days = isSingleDay ? lastDay : `${formatDate(starts_at, { ...options, style: "long" })} – ${lastDay}`;
  const hours = `${formatTime(starts_at, options)} – ${formatTime(ends_at, options)}`;
  return {
    days: days.charAt(0).toUpperCase() + days.slice(1),
    hours: timeZone === METROPOLITAN_TIME_ZONE ? hours : `${hours} (${getTimeZoneName(timeZone, language)})`,
  };
}

// Returns `{ status, message? }`, or null for an upcoming gathering that is still as published.
function findNotice({ texts, language, now }, gathering) {
  const phase = getGatheringPhase(gathering, now);
  if (phase !== "upcoming") {
    return { status: phase, message: gathering.cancellation_reason };
  }
  if (gathering.original_starts_at) {
    const originalStart = formatDateTime(gathering.original_starts_at, { language, timeZone: gathering.time_zone });
    const status = gathering.starts_at < gathering.original_starts_at ? "earlier" : "postponed";
    return { status, message: texts.gathering.formatOriginalStart(originalStart) };
  }
  return gathering.is_moved ? { status: "moved" } : null;
}

export function buildGatheringPage(view, gathering, organiser) {
  const { id, title, type, address, commune, dept, attendee_count: attendeeCount } = gathering;
  const texts = view.texts.gathering;
  const imageUrl = buildImageUrl(view, gathering.cover_url, `${type}-${getDefaultCoverIndex(id) + 1}.jpg`);
  const { days, hours } = formatSchedule(gathering, view.language);
  const dayOfMonth = new Date(toLocalDate(gathering.starts_at, gathering.time_zone)).getUTCDate();
  const notice = findNotice(view, gathering);
  const statusLabel = notice && texts.statuses[notice.status];
  const hasAttendance = attendeeCount > 0 && isGatheringActive(gathering, view.now);
  const heading = html`<div class="row">
      <span class="badge ${type}">${texts.types[type]}</span>
      ${hasAttendance && html`<span class="badge neutral">${texts.formatAttendance(attendeeCount)}</span>`}
    </div>
    <h1>${title}</h1>`;
  const rows = [
    renderRow({
      leading: html`<span class="tile" aria-hidden="true">${dayOfMonth}</span>`,
      title: days,
      subtitle: hours,
    }),
    renderRow({
      leading: html`<span class="tile department">${dept}</span>`,
      title: address,
      subtitle: `${gathering.postal_code} ${commune}`,
    }),
    renderUserLink(view, organiser, texts.organiser),
  ];

  return {
    title,
    description: [statusLabel, days, hours, `${commune} (${dept})`].filter(Boolean).join(" · "),
    imageUrl,
    appPath: view.path,
    content: [
      renderHero(imageUrl, heading),
      notice && html`<p class="notice ${notice.status}"><strong>${statusLabel}</strong>${notice.message}</p>`,
      html`<div class="card">${rows}</div>`,
      renderSection(texts.programme, gathering.description),
    ],
  };
}
