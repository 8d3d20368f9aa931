import { getErrorReason } from "@core/lib/errors";
import { showErrorToast } from "@core/lib/toast";

/**
 * Returns the `{ onSubmit, isSubmitting }` of a FormScreen. `saveValues` receives the validated values of `form`.
 * Its failure keeps the draft, and shows under the field that `fieldsByReason` names for it, or else in a toast.
 */
export function useSubmit(form, saveValues, fieldsByReason = {}) {
  const { isSubmitting } = form.formState;

  async function submitValues(values) {
    try {
      await saveValues(values);
    } catch (error) {
      const reason = getErrorReason(error);
      if (reason in fieldsByReason) {
        form.setError(fieldsByReason[reason], { message: reason }, { shouldFocus: true });
      } else {
        showErrorToast(error);
      }
    }
  }

  return { isSubmitting, onSubmit: () => !isSubmitting && form.handleSubmit(submitValues)() };
}
