import { useMutation } from "@tanstack/react-query";
import pTimeout from "p-timeout";
import { useSession } from "./session";
import { showErrorToast } from "./toast";

// A refetch interrupted by a network loss is paused until reconnection.
const REFETCH_TIMEOUT_MS = 3000;

/**
 * Binds the service function `write(session, input)` to the active session. The returned function resolves once
 * the write has succeeded and the visible queries under `invalidatedKeys` have been fetched again, for which it
 * waits at most REFETCH_TIMEOUT_MS.
 */
export function useWrite(write, invalidatedKeys = []) {
  const session = useSession();
  return async function runWrite(input) {
    const result = await write(session, input);
    const refetches = invalidatedKeys.map((queryKey) => session.queryClient.invalidateQueries({ queryKey }));
    await pTimeout(Promise.all(refetches), { milliseconds: REFETCH_TIMEOUT_MS, message: false });
    return result;
  };
}

/** Runs `action` for a button outside a form: returns `{ runAction, isPending }`, and shows a failure in a toast. */
export function useAction(action) {
  const { mutate, isPending } = useMutation({ mutationFn: async (input) => action(input), onError: showErrorToast });
  return { runAction: mutate, isPending };
}
