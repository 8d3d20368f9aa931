import { Button } from "@core/components/ui/Button";
import { Icon } from "@core/components/ui/Icon";
import { PickerSheet } from "@core/components/ui/PickerSheet";
import { STORY_AUDIENCES } from "@pleins-phares/functions/domain/stories";
import { colors } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AUDIENCE_ICONS } from "../../appearance";

export function AudienceButton({ audience, disabled, onChange }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = t(`stories.audience.${audience}`);
  const options = STORY_AUDIENCES.map((key) => ({
    key,
    label: t(`stories.audience.${key}`),
    leading: <Icon name={AUDIENCE_ICONS[key]} color={colors.textSecondary} />,
  }));
  return (
    <>
      <Button
        variant="secondary"
        icon={AUDIENCE_ICONS[audience]}
        label={name}
        aria-label={t("stories.audience.label", { name })}
        disabled={disabled}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      />
      {isPickerOpen && (
        <PickerSheet
          title={t("stories.audience.title")}
          options={options}
          selectedKey={audience}
          onSelect={({ key }) => onChange(key)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: "57%" },
});
