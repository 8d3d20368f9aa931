import { useListedProfile } from "@core/profiles/hooks";
import { useTranslation } from "react-i18next";

/** Returns "@handle", or an empty string while it loads. A null `userId` is a deleted account. */
export function useHandle(userId) {
  const { t } = useTranslation();
  const user = useListedProfile(userId);
  if (userId === null || user === null || user?.deleted_at) {
    return t("messages.deletedAccount");
  }
  return user ? `@${user.handle}` : "";
}
