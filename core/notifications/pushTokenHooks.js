import { useIsOnline } from "@core/lib/network";
import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { usePermission } from "@core/lib/usePermission";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { buildDeviceTokenQuery, buildTokenRegistrationQuery, DEVICE_TOKEN_KEY } from "./pushToken";

/** Returns the phone's token once the server has registered it for the active account, and null until then. */
export function useRegisteredToken() {
  const { isGranted } = usePermission("push");
  const { data: deviceToken } = useQuery({ ...buildDeviceTokenQuery(useServices()), enabled: isGranted });
  const { isSuccess } = useQuery({
    ...buildTokenRegistrationQuery(useSession(), deviceToken),
    enabled: isGranted && Boolean(deviceToken),
  });
  return isSuccess ? deviceToken.token : null;
}

/** Once the permission is granted, registers the phone's token for the active account, and again when it changes. */
export function useTokenRegistration() {
  const services = useServices();
  const session = useSession();
  useRegisteredToken();

  useEffect(
    () => services.push.subscribeToToken((nextToken) => session.queryClient.setQueryData(DEVICE_TOKEN_KEY, nextToken)),
    [services, session],
  );
}

/** Revokes the phone's token while `isSignedOut`. Android needs a connection for that, so it is repeated on reconnection. */
export function useTokenRevocation(isSignedOut) {
  const { push } = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isSignedOut) {
      push.revokeToken();
    }
  }, [push, isSignedOut, isOnline]);
}
