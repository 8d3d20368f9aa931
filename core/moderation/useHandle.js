import { useProfile } from "@core/profiles/hooks";
import { useTranslation } from "react-i18next";

/** Returns "@handle", or an empty string while it loads. A null `userId` is a deleted account. */
export function useHandle(userId) {
  const { t } = useTranslation();
  const { data: user } = useProfile(userId);
  if (userId === null || user === null) {
    return t("messages.deletedAccount");
  }
  return user ? `@${user.handle}` : "";
}
