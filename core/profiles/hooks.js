import { buildShareUrl } from "@core/lib/links";
import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { showErrorToast } from "@core/lib/toast";
import { useWrite } from "@core/lib/useWrite";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { buildProfileQuery, createProfile, subscribeToOwnProfile, updateProfile } from "./service";

export function useProfile(userId, queryOptions) {
  return useQuery({ ...buildProfileQuery(useSession(), userId), ...queryOptions });
}

/** Returns the profile of a row whose list fetches the profiles of each page. The row itself never refetches it. */
export function useListedProfile(userId) {
  return useProfile(userId, { staleTime: Infinity }).data;
}

/** Returns the signed-in user's profile, which is loaded before any signed-in screen is shown. */
export function useOwnProfile() {
  return useProfile(useSession().userId).data;
}

/** Applies an edit, a suspension, a deletion, a certification or a change of role as it happens. */
export function useOwnProfileSync() {
  const session = useSession();
  useEffect(() => subscribeToOwnProfile(session), [session]);
}

function useOwnProfileWrite(write) {
  const session = useSession();
  return useWrite(write, [buildProfileQuery(session, session.userId).queryKey]);
}

export function useCreateProfile() {
  return useOwnProfileWrite(createProfile);
}

/** Returns the function that saves a partial change of the signed-in user's profile. */
export function useUpdateProfile() {
  return useOwnProfileWrite(async (session, changes) => {
    await updateProfile(session, changes);
    // A story summary holds a copy of its author's name and avatar.
    if ("display_name" in changes || "avatar_url" in changes) {
      session.queryClient.invalidateQueries({ queryKey: ["stories", "summaries", "own"] });
    }
  });
}

/** Returns the function that opens the share sheet with the link of `user`'s profile. */
export function useShareProfile(user) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const message = t("profiles.shareMessage", { name: user.display_name, handle: user.handle });
  return () => sharing.shareLink({ message, url: buildShareUrl(`users/${user.id}`) }).catch(showErrorToast);
}
