rules_version = '2';

// Whatever is not allowed here is denied. Commands write through the Admin SDK, which these rules do not restrict.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isModerator() {
      return isSignedIn() && request.auth.token.get('role', 'user') == 'moderator';
    }

    function getUser(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    // An ID token stays valid for up to an hour after its account is suspended or deleted.
    function isActiveUser(userId) {
      return isUser(userId) && !getUser(userId).is_suspended && getUser(userId).deleted_at == null;
    }

    function isVisible() {
      return isSignedIn() && resource.data.is_hidden == false;
    }

    function isBounded() {
      return request.query.limit <= 100;
    }

    match /users/{userId} {
      allow get: if isUser(userId) || isVisible() || isActiveModerator();
      allow list: if isVisible() && isBounded();

      match /indexes/{indexId} {
        allow get: if isUser(userId);
      }

      match /private/{documentId} {
        allow get: if isUser(userId);
      }

      match /private/settings {
        allow update: if isActiveUser(userId)
          && request.resource.data.keys().hasOnly(['language'])
          && request.resource.data.language in ['fr', 'en'];
      }
    }

    match /gatherings/{gatheringId} {
      allow get: if isVisible();
      allow list: if isVisible() && isBounded();
    }

    match /map_regions/{region} {
      allow read: if isSignedIn();
    }

    // No client reads pings, ping_states or crossings. A readable crossing would expose its exact creation time, so
    // the listCrossings command serves them.

    match /vehicles/{vehicleId} {
      allow get: if isVisible();
      allow list: if isVisible() && isBounded();
    }

    // A closed listing stays readable by id, for the conversations about it.
    match /listings/{listingId} {
      allow get: if isVisible();
      allow list: if isVisible() && resource.data.status == 'active' && isBounded();
    }

    // The ranges are one JSON string, because rules cannot bound the size of a list's elements.
    match /users/{userId}/private/discover {
      allow create, update: if isActiveUser(userId)
        && request.resource.data.keys().hasOnly(['swiped_ranges'])
        && request.resource.data.swiped_ranges is string
        && request.resource.data.swiped_ranges.size() <= 70000;
    }

    match /conversations/{conversationId} {
      // The id is the two participants' ids, so a chat can listen to a conversation before its first message.
      function isParticipant() {
        return isSignedIn() && request.auth.uid in conversationId.split('~');
      }

      allow get: if isParticipant();
      allow list: if isSignedIn() && request.auth.uid in resource.data.participant_ids && isBounded();

      match /messages/{messageId} {
        allow list: if isParticipant() && isVisible() && isBounded();
      }
    }

    // The claim outlives a revocation until the ID token expires, so the profile's role must agree with it.
    function isActiveModerator() {
      return isModerator() && isActiveUser(request.auth.uid) && getUser(request.auth.uid).role == 'moderator';
    }

    match /certification_requests/{userId} {
      allow get: if isUser(userId);
      allow list: if isActiveModerator() && isBounded();
    }

    // No client reads reports: the getCaseDetail command serves them, except to the moderator whom they are about.
    match /moderation_cases/{caseId} {
      allow list: if isActiveModerator() && isBounded();
    }

    match /moderation_decisions/{decisionId} {
      allow list: if isActiveModerator() && isBounded();
    }

    match /users/{userId}/notifications/{notificationId} {
      allow get: if isUser(userId);
      allow list: if isUser(userId) && isBounded();
    }

    match /users/{userId}/private/push_preferences {
      allow create, update: if isActiveUser(userId)
        && request.resource.data.keys().hasOnly(
          ['gathering_changes', 'announcements', 'reminders', 'messages', 'friends', 'likes'])
        && request.resource.data.values().hasOnly([true, false]);
    }

    match /push_tokens/{tokenHash} {
      allow get: if isUser(resource.data.user_id);
    }

    // A member's query must name their own friends; only the organiser can list every attendee.
    match /gatherings/{gatheringId}/attendees/{userId} {
      function isFriendOfAttendee() {
        return resource.data.user_id
          in get(/databases/$(database)/documents/users/$(request.auth.uid)/indexes/relations).data.friend_ids;
      }

      function isOrganiser() {
        return isUser(get(/databases/$(database)/documents/gatherings/$(gatheringId)).data.organiser_id);
      }

      allow list: if isSignedIn() && isBounded() && (isFriendOfAttendee() || isOrganiser());
    }

    // The lookup is the viewer's own index, so a query over many authors makes only one.
    function isInStoryAudience() {
      return resource.data.audience == 'public'
        || resource.data.author_id
          in get(/databases/$(database)/documents/users/$(request.auth.uid)/indexes/relations).data.friend_ids;
    }

    match /stories/{storyId} {
      function canReadStory() {
        return isVisible()
          && (isUser(resource.data.author_id) || (resource.data.is_expired == false && isInStoryAudience()));
      }

      function isStoryAuthor() {
        return isUser(get(/databases/$(database)/documents/stories/$(storyId)).data.author_id);
      }

      allow get: if canReadStory();
      allow list: if canReadStory() && isBounded();

      match /views/{userId} {
        allow list: if isStoryAuthor() && isBounded();
      }

      match /likes/{userId} {
        allow list: if isStoryAuthor() && isBounded();
      }
    }

    match /story_summaries/{summaryId} {
      allow list: if isSignedIn() && isBounded() && (isInStoryAudience() || isUser(resource.data.author_id));
    }
  }
}
