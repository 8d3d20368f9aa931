// The pickers edit a local date-time as if it were UTC, so that the phone's own time zone never shifts it.
import { Button } from "@core/components/ui/Button";
import { Sheet } from "@core/components/ui/Sheet";
import { showErrorToast } from "@core/lib/toast";
import NativePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { colors } from "@themes";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

function formatPickerDate(date) {
  return date.toISOString().slice(0, "yyyy-MM-ddTHH:mm".length);
}

function IosDatePicker({ title, value, mode, onConfirm, onCancel }) {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(new Date(`${value}Z`));
  return (
    <Sheet title={title} onClose={onCancel}>
      <NativePicker
        value={date}
        mode={mode}
        display="inline"
        timeZoneName="UTC"
        locale={i18n.language}
        minuteInterval={5}
        themeVariant="dark"
        accentColor={colors.accent}
        onValueChange={(event, nextDate) => setDate(nextDate)}
        style={styles.picker}
      />
      <Button label={t("common.confirm")} onPress={() => onConfirm(formatPickerDate(date))} />
    </Sheet>
  );
}

/** Resolves to the chosen date, or to nothing when the dialog is dismissed or fails to open. */
function showAndroidDialog(mode, value) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: "UTC",
      is24Hour: true,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(),
      onError: reject,
    });
  }).catch(showErrorToast);
}

// Android has no combined picker: it shows the date dialog, then the time dialog.
function AndroidDatePicker({ value, mode, onConfirm, onCancel }) {
  const showDialogs = useEffectEvent(async () => {
    const day = await showAndroidDialog("date", new Date(`${value}Z`));
    const date = day && mode === "datetime" ? await showAndroidDialog("time", day) : day;
    if (date) {
      onConfirm(formatPickerDate(date));
    } else {
      onCancel();
    }
  });
  useEffect(() => {
    showDialogs();
  }, []);
  return null;
}

/** Open for as long as it is mounted; calls `onConfirm(localDateTime)` or `onCancel()`. */
export const DatePicker = Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
