import { getErrorReason } from "@core/lib/errors";
import { useIsOnline } from "@core/lib/network";
import { useSession } from "@core/lib/session";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { storeLanguage } from "./service";

/** Copies the app's language, which all the accounts of the phone share, to the active account's settings. */
export function useLanguageSync() {
  const session = useSession();
  const isOnline = useIsOnline();
  const { language } = useTranslation().i18n;

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    storeLanguage(session, language).catch((error) => {
      // An expected failure needs no message: the next launch or reconnection tries again.
      if (getErrorReason(error) === "unknown" && !session.signal.aborted) {
        console.error(error);
      }
    });
  }, [session, isOnline, language]);
}
