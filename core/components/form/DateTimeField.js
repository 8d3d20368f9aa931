import { formatDate, formatDateTime } from "@core/i18n/format";
import { useServices } from "@core/lib/services";
import { useState } from "react";
import { SelectField } from "./SelectField";

/** Edits a local date-time ("2027-04-17T10:00"). `mode` is "datetime" or "date". */
export function DateTimeField({ label, value, mode = "datetime", onChange, ...fieldProps }) {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formatValue = mode === "date" ? formatDate : formatDateTime;

  function confirmValue(nextValue) {
    setIsPickerOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <SelectField
        label={label}
        text={formatValue(`${value}Z`, { timeZone: "UTC" })}
        onPress={() => setIsPickerOpen(true)}
        {...fieldProps}
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={value}
          mode={mode}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
