import { config } from "@config";
import { showToast } from "@core/lib/toast";
import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { SettingsRow } from "./SettingsRow";

/** Shows the contact address, and opens it in the mail app. */
export function ContactRow({ title }) {
  const { t } = useTranslation();
  const email = config.contactEmail;

  function openMailApp() {
    openURL(`mailto:${email}`).catch(() => showToast(t("settings.noMailApp", { email }), "info"));
  }

  return <SettingsRow icon="mail-outline" title={title} subtitle={email} onPress={openMailApp} />;
}
