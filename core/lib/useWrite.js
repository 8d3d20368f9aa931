import { useMutation } from "@tanstack/react-query";
import { useSession } from "./session";
import { showErrorToast } from "./toast";

/**
 * Binds the service function `write(session, input)` to the active session. The returned function resolves once
 * the write has succeeded and the visible queries under `invalidatedKeys` have been fetched again.
 */
export function useWrite(write, invalidatedKeys = []) {
  const session = useSession();
  return async function runWrite(input) {
    const result = await write(session, input);
    await Promise.all(invalidatedKeys.map((queryKey) => session.queryClient.invalidateQueries({ queryKey })));
    return result;
  };
}

/** Runs `action` for a button outside a form: returns `{ runAction, isPending }`, and shows a failure in a toast. */
export function useAction(action) {
  const { mutate, isPending } = useMutation({ mutationFn: async (input) => action(input), onError: showErrorToast });
  return { runAction: mutate, isPending };
}
