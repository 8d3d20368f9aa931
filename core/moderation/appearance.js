import { colors } from "@themes";

export const ICONS_BY_TARGET_TYPE = {
  user: "person-outline",
  gathering: "calendar-outline",
  story: "aperture-outline",
  vehicle: "mdi:garage-variant",
  listing: "pricetag-outline",
  message: "chatbubble-outline",
};

export const ICONS_BY_REASON = {
  scam: "cash-outline",
  illegal_racing: "speedometer-outline",
  harassment: "sad-outline",
  inappropriate: "warning-outline",
  privacy: "lock-closed-outline",
  impersonation: "id-card-outline",
  spam: "megaphone-outline",
  other: "ellipsis-horizontal-circle-outline",
};

/** Keyed by the result of getDecisionKind. */
export const DECISION_APPEARANCES = {
  hide: { icon: "eye-off-outline", color: colors.danger },
  dismiss: { icon: "checkmark-done-outline", color: colors.textSecondary },
  restore: { icon: "eye-outline", color: colors.success },
  suspend: { icon: "hand-left-outline", color: colors.danger },
  lift_suspension: { icon: "lock-open-outline", color: colors.success },
  approve_certification: { icon: "mdi:check-decagram", color: colors.accent },
  refuse_certification: { icon: "close-circle-outline", color: colors.textSecondary },
  revoke_certification: { icon: "mdi:alert-decagram-outline", color: colors.danger },
  grant_role: { icon: "shield-checkmark-outline", color: colors.accent },
  revoke_role: { icon: "shield-outline", color: colors.textSecondary },
};
