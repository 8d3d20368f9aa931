import { useActionMenu } from "@core/components/ui/useActionMenu";
import { AppError } from "@core/lib/errors";
import { buildShareUrl } from "@core/lib/links";
import { useServices } from "@core/lib/services";
import { useAction } from "@core/lib/useWrite";
import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";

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
  const { t } = useTranslation();
  const { calendar } = useServices();
  const { showMenu } = useActionMenu();

  function explainDenial() {
    showMenu({
      title: t("gatherings.calendar.deniedTitle"),
      message: t("gatherings.calendar.deniedMessage"),
      actions: [{ label: t("permissions.openSettings"), icon: "settings-outline", onPress: openSettings }],
    });
  }

  const { runAction } = useAction(async () => {
    if (!(await calendar.requestAccess())) {
      explainDenial();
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
