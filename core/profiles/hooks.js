import { useSession } from "@core/lib/session";
import { useWrite } from "@core/lib/useWrite";
import { useQuery } from "@tanstack/react-query";
import { buildProfileQuery, createProfile } from "./service";

export function useProfile(userId) {
  return useQuery(buildProfileQuery(useSession(), userId));
}

/** Returns the signed-in user's profile, which is loaded before any signed-in screen is shown. */
export function useOwnProfile() {
  return useProfile(useSession().userId).data;
}

export function useCreateProfile() {
  return useWrite(createProfile, [["users"]]);
}
