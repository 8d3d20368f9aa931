import { useRef } from "react";
import { useController } from "react-hook-form";
import { Input } from "../ui/Input";
import { Field } from "./Field";
import { ScrollTarget } from "./FormScrollView";

const COUNTER_THRESHOLD_RATIO = 0.8;

/** A text field of a react-hook-form. Text past `maxLength` is counted and reported, never cut. */
export function TextField({ control, name, label, hint, maxLength, onChangeText, onBlur, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control, name });
  const inputRef = useRef(null);
  const isCounterVisible = value.length >= maxLength * COUNTER_THRESHOLD_RATIO;

  function handleChange(text) {
    onChange(text);
    onChangeText?.(text);
  }

  function handleBlur() {
    markTouched();
    onBlur?.();
  }

  return (
    <ScrollTarget ref={ref} isInvalid={Boolean(error)} onFocus={() => inputRef.current.focus()}>
      <Field label={label} hint={isCounterVisible ? `${value.length} / ${maxLength}` : hint} error={error}>
        <Input
          ref={inputRef}
          label={label}
          value={value}
          isInvalid={Boolean(error)}
          onChangeText={handleChange}
          onBlur={handleBlur}
          {...inputProps}
        />
      </Field>
    </ScrollTarget>
  );
}
