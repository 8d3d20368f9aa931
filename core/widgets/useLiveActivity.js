import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { useRegisteredToken } from "@core/notifications/pushTokenHooks";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { buildActivityRegistrationQuery } from "./service";

function useActivityTokens(activityId) {
  const { widgets } = useServices();
  const [startToken, setStartToken] = useState(null);
  const [updateTokensById, setUpdateTokensById] = useState({});

  useEffect(() => widgets.subscribeToStartToken(setStartToken), [widgets]);
  useEffect(
    () => widgets.subscribeToUpdateToken(activityId, (token) => setUpdateTokensById({ [activityId]: token })),
    [widgets, activityId],
  );

  return { startToken, updateToken: updateTokensById[activityId] ?? null };
}

/** Shows the activity with `props`, or none when null, and reports it to the server, which takes over when the app closes. */
export function useLiveActivity(props, { isEnabled, now }) {
  const { widgets } = useServices();
  const session = useSession();
  const deviceToken = useRegisteredToken();
  // `{ id, gatheringId }` or null; undefined until the phone's state is known.
  const [activity, setActivity] = useState();
  const { startToken, updateToken } = useActivityTokens(activity?.id);

  // Repeated as `now` advances, to renew an expiring activity and to find one that a push has started, and when
  // `deviceToken` arrives, since Android's notification needs the same permission.
  useEffect(() => {
    if (isEnabled && !session.signal.aborted) {
      widgets.syncLiveActivity(props, session.userId).then(setActivity, console.error);
    }
  }, [widgets, session, props, isEnabled, now, deviceToken]);

  const registration = { deviceToken, startToken, activity: activity && { ...activity, updateToken } };
  useQuery({
    ...buildActivityRegistrationQuery(session, registration),
    enabled: deviceToken !== null && activity !== undefined,
  });
}
