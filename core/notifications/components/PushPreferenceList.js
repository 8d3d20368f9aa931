import { IconTile } from "@core/components/ui/IconTile";
import { ListRow } from "@core/components/ui/ListRow";
import { Switch } from "@core/components/ui/Switch";
import { Text } from "@core/components/ui/Text";
import { showErrorToast } from "@core/lib/toast";
import { SettingsGroup } from "@core/settings/components/SettingsGroup";
import { isPushEnabled } from "@pleins-phares/functions/domain/notifications";
import { colors } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSavePushPreference } from "../hooks";

const SECTIONS = {
  gatherings: [
    { category: "gathering_changes", icon: "calendar-outline" },
    { category: "announcements", icon: "megaphone-outline" },
    { category: "reminders", icon: "alarm-outline" },
  ],
  community: [
    { category: "messages", icon: "chatbubble-outline" },
    { category: "friends", icon: "people-outline" },
    { category: "likes", icon: "heart-outline" },
  ],
};

function PreferenceRow({ category, icon, isEnabled }) {
  const { t } = useTranslation();
  const savePreference = useSavePushPreference();
  const [pendingValue, setPendingValue] = useState(null);
  const title = t(`notifications.categories.${category}.title`);

  async function changeValue(value) {
    setPendingValue(value);
    await savePreference({ category, isEnabled: value }).catch(showErrorToast);
    setPendingValue(null);
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={t(`notifications.categories.${category}.description`)}
      trailing={<Switch label={title} value={pendingValue ?? isEnabled} onChange={changeValue} />}
    />
  );
}

export function PushPreferenceList({ preferences }) {
  const { t } = useTranslation();
  return (
    <>
      {Object.entries(SECTIONS).map(([section, rows]) => (
        <SettingsGroup key={section} title={t(`notifications.settings.${section}`)}>
          {rows.map((row) => (
            <PreferenceRow key={row.category} {...row} isEnabled={isPushEnabled(preferences, row.category)} />
          ))}
        </SettingsGroup>
      ))}
      <Text variant="caption" color={colors.textSecondary}>
        {t("notifications.settings.footnote")}
      </Text>
    </>
  );
}
