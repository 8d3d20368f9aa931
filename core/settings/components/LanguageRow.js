import { Button } from "@core/components/ui/Button";
import { Sheet } from "@core/components/ui/Sheet";
import { selectLanguage } from "@core/i18n/language";
import { showErrorToast } from "@core/lib/toast";
import { LANGUAGES } from "@pleins-phares/functions/domain/languages";
import { Picker } from "@react-native-picker/picker";
import { colors, fonts, sizes } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { SettingsRow } from "./SettingsRow";

function LanguagePicker(pickerProps) {
  const { t, i18n } = useTranslation();
  return (
    <Picker
      accessibilityLabel={t("settings.language")}
      selectedValue={i18n.language}
      onValueChange={(language) => selectLanguage(language).catch(showErrorToast)}
      {...pickerProps}
    >
      {LANGUAGES.map((language) => (
        <Picker.Item
          key={language}
          value={language}
          label={t("settings.languageName", { lng: language })}
          color={colors.textPrimary}
          style={styles.item}
        />
      ))}
    </Picker>
  );
}

// The iOS picker is a wheel, too tall for a row.
function IosLanguageRow() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="language"
        title={t("settings.language")}
        subtitle={t("settings.languageName")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t("settings.language")} onClose={() => setIsSheetOpen(false)}>
          <LanguagePicker />
          <Button label={t("common.confirm")} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

function AndroidLanguageRow() {
  const { t } = useTranslation();
  return (
    <SettingsRow
      icon="language"
      title={t("settings.language")}
      trailing={<LanguagePicker mode="dropdown" dropdownIconColor={colors.textSecondary} style={styles.dropdown} />}
    />
  );
}

export const LanguageRow = Platform.OS === "ios" ? IosLanguageRow : AndroidLanguageRow;

const styles = StyleSheet.create({
  item: { backgroundColor: colors.surface },
  dropdown: {
    width: 136,
    minHeight: sizes.button,
    marginVertical: (sizes.touchTarget - sizes.button) / 2,
    borderWidth: 0,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.textPrimary,
    backgroundColor: colors.surface,
  },
});
