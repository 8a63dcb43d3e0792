rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // ---- Shared conditions. A path that no rule matches is denied. ----

    function getAccount() {
      return get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data;
    }

    function getUser(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    // Only verifyCode issues the deviceId claim. Revoking a device removes its id from the account.
    function isActiveDevice() {
      return request.auth != null && request.auth.token.deviceId in getAccount().activeDeviceIds;
    }

    function isOwner(userId) {
      return isActiveDevice() && request.auth.uid == userId;
    }

    function isMemberOf(universityId) {
      return isActiveDevice() && getAccount().universityId == universityId;
    }

    function isModeratorOf(universityId) {
      return isMemberOf(universityId) && getAccount().role == 'moderator' && !isSuspended();
    }

    function isSuspended() {
      let account = getAccount();
      return account.status == 'suspended'
        && (account.suspendedUntil == null || account.suspendedUntil > request.time);
    }

    function isBlockedEitherWay(userId) {
      return exists(/databases/$(database)/documents/blocks/$(request.auth.uid + '_' + userId))
        || exists(/databases/$(database)/documents/blocks/$(userId + '_' + request.auth.uid));
    }

    function isFriendOf(userId) {
      let pairId = request.auth.uid < userId
        ? request.auth.uid + '_' + userId
        : userId + '_' + request.auth.uid;
      let friendship = /databases/$(database)/documents/friendships/$(pairId);
      return exists(friendship) && get(friendship).data.state == 'accepted';
    }

    // Whether the requester may see what ownerId shares with audience.
    function isInAudience(ownerId, universityId, audience) {
      return isMemberOf(universityId)
        && (request.auth.uid == ownerId
          || (!isBlockedEitherWay(ownerId)
            && (audience == 'university' || (audience == 'friends' && isFriendOf(ownerId)))));
    }

    function canMessage(userId) {
      return !isBlockedEitherWay(userId)
        && (getUser(userId).messagePolicy == 'everyone' || isFriendOf(userId));
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Rules cannot count graphemes. The app allows 16 code units for each (domain/schemas.ts).
    function isTextWithin(value, maxGraphemeCount) {
      return value is string && value.size() <= maxGraphemeCount * 16;
    }

    function isLineWithin(value, maxGraphemeCount) {
      return isTextWithin(value, maxGraphemeCount) && value.matches('[^\\p{Cc}]*');
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}');
    }

    // ---- Media ----

    function isMediaReference(value) {
      return value is map;
    }

    // ---- Accounts ----

    match /universities/{universityId} {
      allow get: if isMemberOf(universityId);
    }

    match /accounts/{userId} {
      allow get: if isOwner(userId);
    }

    match /devices/{deviceId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /users/{userId} {
      allow get: if isOwner(userId)
        || isInAudience(userId, resource.data.universityId, 'university');
    }

    // ---- Assistant ----

    match /accounts/{userId}/assistantTurns/{turnId} {
      allow read: if isOwner(userId);
    }

    match /assistantQuotas/{userId} {
      allow get: if isOwner(userId);
    }
  }
}
