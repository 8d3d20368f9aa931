import { colors } from "@themes";

const LIKE_APPEARANCE = { icon: "heart", color: colors.like };

export const APPEARANCES_BY_TYPE = {
  gathering_cancelled: { icon: "close-circle", color: colors.danger },
  gathering_postponed: { icon: "calendar", color: colors.accent },
  gathering_moved: { icon: "location", color: colors.accent },
  gathering_hidden: { icon: "eye-off", color: colors.danger },
  gathering_restored: { icon: "eye", color: colors.success },
  gathering_announcement: { icon: "megaphone", color: colors.accent },
  gathering_reminder: { icon: "alarm", color: colors.accent },
  friend_request: { icon: "person-add", color: colors.accent },
  friend_accepted: { icon: "people", color: colors.success },
  gathering_like: LIKE_APPEARANCE,
  vehicle_like: LIKE_APPEARANCE,
  story_like: LIKE_APPEARANCE,
  certification_approved: { icon: "mdi:check-decagram", color: colors.accent },
  certification_refused: { icon: "mdi:alert-decagram", color: colors.danger },
  certification_revoked: { icon: "mdi:alert-decagram", color: colors.danger },
  content_hidden: { icon: "eye-off", color: colors.danger },
  content_restored: { icon: "eye", color: colors.success },
  report_resolved: { icon: "shield-checkmark", color: colors.success },
};
