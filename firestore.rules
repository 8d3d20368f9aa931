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
      allow get: if isUser(userId) || isModerator() || isVisible();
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
  }
}
