import { Button } from "@core/components/ui/Button";
import { Sheet } from "@core/components/ui/Sheet";
import { useState } from "react";
import { useTranslation } from "react-i18next";

export function DatePicker({ title, value, mode, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const [day, time] = value.split("T");
  const isDayOnly = mode === "date";
  const [text, setText] = useState(isDayOnly ? day : value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        className="date-input"
        aria-label={title}
        type={isDayOnly ? "date" : "datetime-local"}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <Button
        label={t("common.confirm")}
        disabled={!text}
        onPress={() => onConfirm(isDayOnly ? `${text}T${time}` : text)}
      />
    </Sheet>
  );
}
