rules_version = '2';

// Whatever is not allowed here is denied; docs/data-model.md also lists the server-only collections.
// Commands write through the Admin SDK, which these rules do not restrict.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getFields(collection, documentId) {
      return get(/databases/$(database)/documents/$(collection)/$(documentId)).data;
    }

    // An ID token stays valid for up to an hour after its account is suspended or deleted.
    function isActiveUser(userId) {
      return isUser(userId)
        && !getFields('users', userId).is_suspended
        && getFields('users', userId).deleted_at == null;
    }

    // The claim outlives a revocation until the ID token expires, so the profile's role must agree with it.
    function isModerator() {
      return isSignedIn()
        && request.auth.token.get('role', 'user') == 'moderator'
        && isActiveUser(request.auth.uid)
        && getFields('users', request.auth.uid).role == 'moderator';
    }

    // The lookup is the caller's own index, so a query over many users makes only one.
    function isFriendOf(userId) {
      return isSignedIn()
        && userId in get(/databases/$(database)/documents/users/$(request.auth.uid)/indexes/relations).data.friend_ids;
    }

    // Reads

    function isVisible() {
      return isSignedIn() && resource.data.is_hidden == false;
    }

    function isBounded() {
      return request.query.limit <= 100;
    }

    // Users

    match /users/{userId} {
      allow get: if isUser(userId) || isVisible() || isModerator();
      allow list: if isVisible() && isBounded();

      match /indexes/{indexId} {
        allow get: if isUser(userId);
      }

      match /notifications/{notificationId} {
        allow get: if isUser(userId);
        allow list: if isUser(userId) && isBounded();
      }

      match /private/{documentId} {
        allow get: if isUser(userId);
      }

      // The next three documents are the only ones that a client writes.
      match /private/settings {
        allow update: if isActiveUser(userId)
          && request.resource.data.keys().hasOnly(['language'])
          && request.resource.data.language in ['fr', 'en'];
      }

      match /private/push_preferences {
        allow create, update: if isActiveUser(userId)
          && request.resource.data.keys().hasOnly(
            ['gathering_changes', 'announcements', 'reminders', 'messages', 'friends', 'likes'])
          && request.resource.data.values().hasOnly([true, false]);
      }

      // The ranges are one JSON string, because rules cannot bound the size of a list's elements.
      match /private/discover {
        allow create, update: if isActiveUser(userId)
          && request.resource.data.keys().hasOnly(['swiped_ranges'])
          && request.resource.data.swiped_ranges is string
          && request.resource.data.swiped_ranges.size() <= 70000;
      }
    }

    // Gatherings

    match /gatherings/{gatheringId} {
      allow get: if isVisible();
      allow list: if isVisible() && isBounded();

      // A query must name friends of the caller; only the organiser can list every attendee.
      match /attendees/{userId} {
        allow list: if isBounded()
          && (isFriendOf(resource.data.user_id) || isUser(getFields('gatherings', gatheringId).organiser_id));
      }
    }

    match /map_regions/{region} {
      allow read: if isSignedIn();
    }

    // Vehicles

    match /vehicles/{vehicleId} {
      allow get: if isVisible();
      allow list: if isVisible() && isBounded();
    }

    // A closed listing stays readable by id, for the conversations about it.
    match /listings/{listingId} {
      allow get: if isVisible();
      allow list: if isVisible() && resource.data.status == 'active' && isBounded();
    }

    // Stories

    function isInAudience() {
      return resource.data.audience == 'public' || isFriendOf(resource.data.author_id);
    }

    match /stories/{storyId} {
      function canReadStory() {
        return isVisible()
          && (isUser(resource.data.author_id) || (resource.data.is_expired == false && isInAudience()));
      }

      function isStoryAuthor() {
        return isUser(getFields('stories', storyId).author_id);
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
      allow list: if isSignedIn() && (isInAudience() || isUser(resource.data.author_id)) && isBounded();
    }

    // Messages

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

    // Moderation

    match /certification_requests/{userId} {
      allow get: if isUser(userId);
      allow list: if isModerator() && isBounded();
    }

    // A case about a moderator's own message would tell them who reported it.
    match /moderation_cases/{caseId} {
      allow list: if isModerator() && resource.data.owner_id != request.auth.uid && isBounded();
    }

    match /moderation_decisions/{decisionId} {
      allow list: if isModerator() && isBounded();
    }
  }
}
