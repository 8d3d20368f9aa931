import { buildRelationsQuery } from "@core/friends/relations";
import { useSession } from "@core/lib/session";
import { useLiveQuery } from "@core/lib/useLiveQuery";
import { useListing } from "@core/listings/hooks";
import { useProfile } from "@core/profiles/hooks";
import { findMessagingRefusal, selectListing } from "@pleins-phares/functions/domain/messages";
import { useQuery } from "@tanstack/react-query";
import { buildConversationQuery } from "./service";

/**
 * Returns the `conversation` with `otherUserId` (null before its first message), the other `participant`, the `listing`
 * to pin, and the `refusal` that a message would get. While that is unknown it is null, and the server decides.
 */
export function useConversation(otherUserId, requestedListingId) {
  const session = useSession();
  const { data: conversation } = useLiveQuery(buildConversationQuery(session, otherUserId));
  const { data: relations } = useQuery(buildRelationsQuery(session));
  const { data: participant } = useProfile(otherUserId);
  const requestedQuery = useListing(requestedListingId);
  const pinnedQuery = useListing(conversation?.listing_id);

  const requestedListing = requestedListingId ? requestedQuery.data : null;
  const pinnedListing = conversation?.listing_id ? pinnedQuery.data : null;
  const listing = selectListing({ recipientId: otherUserId, requestedListing, pinnedListing });
  const isLoaded = ![conversation, relations, participant, requestedListing, pinnedListing].includes(undefined);
  const refusal = isLoaded
    ? findMessagingRefusal({
        recipient: participant,
        isBlocked: relations.excluded_user_ids.includes(otherUserId),
        isFriend: relations.friend_ids.includes(otherUserId),
        listing,
      })
    : null;

  return { conversation, participant, listing, refusal };
}
