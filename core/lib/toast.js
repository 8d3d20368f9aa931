import { i18n } from "@core/i18n";
import { showMessage } from "react-native-flash-message";
import { getErrorReason } from "./errors";

export function translateError(error) {
  return i18n.t([`errors.${getErrorReason(error)}`, "errors.unknown"], { replace: error.details?.params });
}

/** `type` is "success", "info" or "danger". */
export function showToast(message, type = "success") {
  showMessage({ message, type });
}

export function showErrorToast(error) {
  if (getErrorReason(error) === "unknown") {
    console.error(error);
  }
  showToast(translateError(error), "danger");
}
