import { useActionMenu } from "@core/components/ui/useActionMenu";
import { AppError } from "@core/lib/errors";
import { buildShareUrl } from "@core/lib/links";
import { useServices } from "@core/lib/services";
import { useAction } from "@core/lib/useWrite";

function buildCalendarEvent(gathering) {
  const url = buildShareUrl(`gatherings/${gathering.id}`);
  return {
    title: gathering.title,
    startDate: new Date(gathering.starts_at),
    endDate: new Date(gathering.ends_at),
    timeZone: gathering.time_zone,
    location: `${gathering.address}, ${gathering.postal_code} ${gathering.commune}`,
    // Android events have no URL field.
    notes: `${gathering.description}\n\n${url}`.trim(),
    url,
  };
}

/** Returns the function that opens the phone's event form, filled from `gathering`. */
export function useAddToCalendar(gathering) {
  const { calendar } = useServices();
  const { explainPermission } = useActionMenu();

  const { runAction } = useAction(async () => {
    if (!(await calendar.requestAccess())) {
      explainPermission("calendar");
      return;
    }
    try {
      await calendar.openEventForm(buildCalendarEvent(gathering));
    } catch (error) {
      throw new AppError("calendar_unavailable", `no event form opened for gatheringId ${gathering.id}`, {
        cause: error,
      });
    }
  });
  return runAction;
}
