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

    // A reference to the requester's own upload (domain/media/mediaReference.ts). A post holds ten,
    // and a request may evaluate only 1,000 expressions, so one pattern checks most values' form.
    function isMediaReference(value) {
      return value.size() == 9
        && (value.partCount + value.width + value.height) is int
        && value.placeholder != 'null'
        && (value.durationSec == null || (value.durationSec >= 0 && value.durationSec <= 999))
        && [value.key, value.kind, value.decryptionKey, value.mimeType, value.partCount,
            value.width, value.height, value.placeholder].join(' ')
          .matches(request.auth.uid + '/[A-Za-z0-9-]{20} (photo|video|voice) [A-Za-z0-9+/]{43}= (image/jpeg|video/mp4|audio/(mp4|mpeg|wav|webm)) ([1-9]|[12][0-9]|3[0-2]) [0-9]{1,4} [0-9]{1,4} (null|L[\\w#$%*+,.:;=?@\\[\\]^{|}~-]{27})');
    }

    // ---- Accounts ----

    // No rule matches emailAddresses, handles, signInCodes, rateLimits, retainedSuspensions,
    // accountDeletions or an account's pendingDevices: only the server reads and writes them.

    match /universities/{universityId} {
      allow get: if isMemberOf(universityId);
    }

    match /accounts/{userId} {
      allow get: if isOwner(userId);
    }

    match /devices/{deviceId} {
      allow read: if isOwner(resource.data.userId);
    }

    function hasValidSettings(user) {
      return user.profileVisibility in ['university', 'friends', 'private']
        && user.messagePolicy in ['everyone', 'friends']
        && user.defaultAudience in ['university', 'friends']
        && user.language in ['en', 'es', 'fr'];
    }

    function hasValidNameAndAvatar(user) {
      return isLineWithin(user.displayName, 50)
        && user.displayName.trim().size() > 0
        && (user.avatar == null || (isMediaReference(user.avatar) && user.avatar.kind == 'photo'));
    }

    // A suspended user keeps control of their settings, and cannot change what others see.
    function isAllowedUserUpdate(user) {
      let settings = ['profileVisibility', 'messagePolicy', 'defaultAudience', 'language'];
      return hasValidSettings(user)
        && (changesOnly(settings)
          || (changesOnly(settings.concat(['displayName', 'avatar']))
            && !isSuspended()
            && hasValidNameAndAvatar(user)));
    }

    match /users/{userId} {
      allow get: if isOwner(userId)
        || isInAudience(userId, resource.data.universityId, 'university');
      allow update: if isOwner(userId) && isAllowedUserUpdate(request.resource.data);
    }

    // ---- Profiles, friendships and blocks ----

    // The same pattern as HTTPS_LINK_PATTERN in domain/profile/links.ts.
    function isHttpsLinkAt(links, index) {
      return links.size() <= index
        || (isLineWithin(links[index], 300)
          && links[index].matches('(?i)https://[^\\s/?#@\\\\.]+(\\.[^\\s/?#@\\\\.]+)+([/?#]\\S*)?'));
    }

    function isValidProfile(profile) {
      return isLineWithin(profile.faculty, 60)
        && isLineWithin(profile.headline, 80)
        && (profile.cover == null || (isMediaReference(profile.cover) && profile.cover.kind == 'photo'))
        && profile.links is list
        && profile.links.size() <= 5
        && isHttpsLinkAt(profile.links, 0)
        && isHttpsLinkAt(profile.links, 1)
        && isHttpsLinkAt(profile.links, 2)
        && isHttpsLinkAt(profile.links, 3)
        && isHttpsLinkAt(profile.links, 4);
    }

    match /profiles/{userId} {
      allow get: if isOwner(userId)
        || isInAudience(userId, getUser(userId).universityId, getUser(userId).profileVisibility);
      allow update: if isOwner(userId)
        && !isSuspended()
        && changesOnly(['faculty', 'headline', 'links', 'cover'])
        && isValidProfile(request.resource.data);
    }

    match /friendships/{pairId} {
      allow read: if isActiveDevice() && request.auth.uid in resource.data.userIds;
    }

    function isValidBlock(blockId, block) {
      return hasExactFields(block, ['blockerId', 'blockedId', 'blockedName', 'blockedHandle', 'createdAt'])
        && isId(block.blockedId)
        && block.blockedId != block.blockerId
        && blockId == block.blockerId + '_' + block.blockedId
        && isMemberOf(getUser(block.blockedId).universityId)
        && isLineWithin(block.blockedName, 50)
        && isLineWithin(block.blockedHandle, 20)
        && block.createdAt == request.time;
    }

    // Writes test the id, not the stored document, so that repeating one succeeds.
    match /blocks/{blockId} {
      allow read: if isOwner(resource.data.blockerId);
      allow create, update: if isOwner(request.resource.data.blockerId)
        && isValidBlock(blockId, request.resource.data);
      allow delete: if isOwner(blockId.split('_')[0]);
    }

    match /accounts/{userId}/hiddenUsers/{otherUserId} {
      allow read: if isOwner(userId);
    }

    // ---- Chats ----

    function getConversation(conversationId) {
      return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
    }

    function isConversationMember(conversationId) {
      return isActiveDevice() && request.auth.uid in getConversation(conversationId).memberIds;
    }

    function canWriteToConversation(conversation) {
      let memberIds = conversation.memberIds;
      return isActiveDevice()
        && !isSuspended()
        && request.auth.uid in memberIds
        && !conversation.isLocked
        && (conversation.type != 'direct'
          || canMessage(memberIds[0] == request.auth.uid ? memberIds[1] : memberIds[0]));
    }

    // A wrapped key is 48 bytes, or 64 characters of base64. Rules have no loops, so one pattern
    // checks them all, and the total size rules out a value that holds the separator.
    function areWrappedKeys(values) {
      let joinedValues = values.join(' ');
      return joinedValues.size() == values.size() * 65 - 1
        && joinedValues.matches('[A-Za-z0-9+/]{64}( [A-Za-z0-9+/]{64})*');
    }

    // The ciphertext limit holds the longest text that the app accepts.
    function isEnvelopeFor(data, deviceKeys) {
      return data.senderDeviceId == request.auth.token.deviceId
        && data.senderPublicKey == deviceKeys[data.senderDeviceId].publicKey
        && data.ciphertext is string
        && data.ciphertext.size() <= 262144
        && data.wrappedKeys is map
        && data.wrappedKeys.keys().toSet() == deviceKeys.keys().toSet()
        && areWrappedKeys(data.wrappedKeys.values());
    }

    function isNewMessage(data, conversationId, conversation) {
      return canWriteToConversation(conversation)
        && hasExactFields(data, ['conversationId', 'senderId', 'recipientIds', 'kind', 'sentAt',
          'updatedAt', 'senderDeviceId', 'senderPublicKey', 'ciphertext', 'wrappedKeys'])
        && data.conversationId == conversationId
        && data.senderId == request.auth.uid
        && data.recipientIds == conversation.memberIds
        && data.kind in ['text', 'photo', 'video', 'voice', 'reaction']
        && data.sentAt == request.time
        && data.updatedAt == request.time
        && isEnvelopeFor(data, conversation.deviceKeys);
    }

    function isSenderTombstone(data) {
      return hasExactFields(data, ['conversationId', 'senderId', 'recipientIds', 'kind', 'sentAt',
          'updatedAt', 'deletedBy'])
        && !data.diff(resource.data).affectedKeys()
          .hasAny(['conversationId', 'senderId', 'recipientIds', 'sentAt'])
        && data.kind == 'deleted'
        && data.deletedBy == 'sender'
        && data.updatedAt == request.time;
    }

    // The times are those of messages, rounded up to a millisecond, and never go back.
    function isReceiptOf(data, conversationId) {
      return hasExactFields(data, ['conversationId', 'userId', 'deliveredAt', 'readAt'])
        && data.conversationId == conversationId
        && data.userId == request.auth.uid
        && data.deliveredAt is timestamp
        && data.readAt is timestamp
        && data.readAt <= data.deliveredAt
        && data.deliveredAt <= request.time + duration.value(1, 's')
        && (resource == null
          || (data.deliveredAt >= resource.data.deliveredAt && data.readAt >= resource.data.readAt));
    }

    match /conversations/{conversationId} {
      allow read: if isActiveDevice() && request.auth.uid in resource.data.memberIds;

      match /messages/{messageId} {
        allow create: if isId(messageId)
          && isNewMessage(request.resource.data, conversationId, getConversation(conversationId));
        allow update: if isOwner(resource.data.senderId)
          && !(resource.data.kind in ['system', 'deleted'])
          && isSenderTombstone(request.resource.data);
      }

      match /receipts/{userId} {
        allow read: if isConversationMember(conversationId);
        allow create, update: if isOwner(userId)
          && isConversationMember(conversationId)
          && isReceiptOf(request.resource.data, conversationId);
      }

      match /typing/{userId} {
        allow get: if isConversationMember(conversationId);
        allow create, update: if isOwner(userId)
          && getConversation(conversationId).type == 'direct'
          && canWriteToConversation(getConversation(conversationId))
          && hasExactFields(request.resource.data, ['typedAt'])
          && request.resource.data.typedAt == request.time;
      }
    }

    match /{path=**}/messages/{messageId} {
      allow read: if isActiveDevice() && request.auth.uid in resource.data.recipientIds;
    }

    match /{path=**}/receipts/{userId} {
      allow list: if isOwner(resource.data.userId);
    }

    match /accounts/{userId}/chatSettings/{conversationId} {
      allow read: if isOwner(userId);
      allow create, update: if isOwner(userId)
        && isConversationMember(conversationId)
        && hasExactFields(request.resource.data, ['isMuted', 'isPinned'])
        && request.resource.data.isMuted is bool
        && request.resource.data.isPinned is bool;
    }

    // ---- Posts and stories ----

    // An entry names a target and who may list it. The target's own rule decides who reads that.
    // Entries allow get as well as list: the SDK checks a cached entry by getting it.
    function isEntryForRequester() {
      return isActiveDevice()
        && (resource.data.audienceKey == request.auth.uid
          || resource.data.audienceKey == getAccount().universityId);
    }

    function getPost(postId) {
      return get(/databases/$(database)/documents/posts/$(postId)).data;
    }

    // A story ends by its server-assigned createdAt, whether or not the cleanup has run.
    function canReadPost(post) {
      return isInAudience(post.authorId, post.universityId, post.audience)
        && (post.hidden == false || post.authorId == request.auth.uid)
        && (post.isStory == false || request.time < post.createdAt + duration.value(24, 'h'));
    }

    function canReactToPost(post) {
      return canReadPost(post) && post.isStory == false && post.hidden == false && !isSuspended();
    }

    function canListPostsOf(authorId) {
      return authorId == request.auth.uid
        || getUser(authorId).profileVisibility == 'university'
        || (getUser(authorId).profileVisibility == 'friends' && isFriendOf(authorId));
    }

    function hasPostBody(post) {
      return isTextWithin(post.text, 2000) && (post.text.trim() != '' || post.media.size() > 0);
    }

    // Rules have no loops and may evaluate 1,000 expressions, of which ten photos take most.
    // Padding the list with its first photo is cheaper than testing the size before each one.
    function arePhotos(media) {
      let first = media[0];
      let all = media.concat([first, first, first, first, first, first, first, first, first]);
      return isMediaReference(all[0]) && isMediaReference(all[1]) && isMediaReference(all[2])
        && isMediaReference(all[3]) && isMediaReference(all[4]) && isMediaReference(all[5])
        && isMediaReference(all[6]) && isMediaReference(all[7]) && isMediaReference(all[8])
        && isMediaReference(all[9])
        && [all[0].kind, all[1].kind, all[2].kind, all[3].kind, all[4].kind, all[5].kind,
            all[6].kind, all[7].kind, all[8].kind, all[9].kind].hasOnly(['photo']);
    }

    function hasPostMedia(media, mediaType) {
      return (mediaType == 'photo' && media.size() <= 10 && arePhotos(media))
        || (mediaType == 'none' && media == [])
        || (mediaType == 'video' && media.size() == 1
          && isMediaReference(media[0]) && media[0].kind == 'video');
    }

    function isNewPost(post) {
      return hasExactFields(post, ['authorId', 'universityId', 'text', 'media', 'mediaType',
          'isStory', 'audience', 'createdAt', 'editedAt', 'expiresAt', 'hidden', 'likeCount',
          'commentCount'])
        && post.authorId == request.auth.uid
        && post.audience in ['university', 'friends']
        && post.isStory is bool
        && post.createdAt == request.time
        && post.editedAt == null
        && post.expiresAt == null
        && post.hidden == false
        && post.likeCount == 0
        && post.commentCount == 0
        && hasPostBody(post)
        && hasPostMedia(post.media, post.mediaType)
        && (!post.isStory || post.media.size() <= 1);
    }

    function isNewComment(comment, postId) {
      return hasExactFields(comment,
          ['postId', 'authorId', 'universityId', 'text', 'hidden', 'createdAt'])
        && comment.postId == postId
        && comment.authorId == request.auth.uid
        && comment.universityId == getAccount().universityId
        && isTextWithin(comment.text, 500)
        && comment.text.trim() != ''
        && comment.hidden == false
        && comment.createdAt == request.time;
    }

    match /feedEntries/{entryId} {
      allow read: if isEntryForRequester();
    }

    match /posts/{postId} {
      allow get: if canReadPost(resource.data);
      // A profile's grid. The query must name the author and every other field tested here.
      allow list: if resource.data.isStory == false
        && resource.data.hidden == false
        && isInAudience(resource.data.authorId, resource.data.universityId, resource.data.audience)
        && canListPostsOf(resource.data.authorId);
      allow create: if isMemberOf(request.resource.data.universityId)
        && !isSuspended()
        && isId(postId)
        && isNewPost(request.resource.data);
      // Hidden posts are frozen, so that a moderator restores only the text that was reviewed.
      allow update: if isOwner(resource.data.authorId)
        && canReactToPost(resource.data)
        && changesOnly(['text', 'editedAt'])
        && request.resource.data.editedAt == request.time
        && hasPostBody(request.resource.data);
      allow delete: if isOwner(resource.data.authorId);

      match /likes/{userId} {
        allow get, delete: if isOwner(userId);
        allow list: if isOwner(resource.data.userId);
        allow create: if isOwner(userId)
          && canReactToPost(getPost(postId))
          && request.resource.data == { 'userId': userId, 'createdAt': request.time };
      }

      match /commentEntries/{entryId} {
        allow read: if isEntryForRequester() && canReadPost(getPost(postId));
      }

      match /comments/{commentId} {
        allow get: if canReadPost(getPost(postId))
          && resource.data.hidden == false
          && !isBlockedEitherWay(resource.data.authorId);
        allow create: if canReactToPost(getPost(postId))
          && isId(commentId)
          && isNewComment(request.resource.data, postId);
        allow delete: if isOwner(resource.data.authorId);
      }
    }

    match /accounts/{userId}/savedPosts/{postId} {
      allow read, delete: if isOwner(userId);
      allow create: if isOwner(userId)
        && canReadPost(getPost(postId))
        && getPost(postId).isStory == false
        && request.resource.data == { 'targetId': postId, 'sortAt': request.time };
    }

    // ---- Story views ----

    // Authors list their own stories directly. Everyone else goes through feedEntries.
    match /posts/{postId} {
      allow list: if isOwner(resource.data.authorId) && resource.data.isStory == true;
    }

    match /posts/{postId}/views/{userId} {
      allow read: if isOwner(getPost(postId).authorId);
      allow create: if isOwner(userId)
        && getPost(postId).isStory
        && getPost(postId).authorId != userId
        && canReadPost(getPost(postId))
        && request.resource.data == { 'userId': userId, 'storyId': postId, 'createdAt': request.time };
    }

    // The stories that the requester has seen, on any device.
    match /{parentPath=**}/views/{userId} {
      allow list: if isOwner(resource.data.userId);
    }

    // ---- Plans ----

    function getPlanDetailFields() {
      return ['title', 'description', 'category', 'startsAt', 'endsAt', 'placeName', 'lat', 'lng',
        'capacity', 'visibility'];
    }

    function hasValidPin(plan) {
      return (plan.lat == null && plan.lng == null)
        || (plan.lat is number && math.abs(plan.lat) <= 90
          && plan.lng is number && math.abs(plan.lng) <= 180);
    }

    // The limits are those of domain/plans/planForm.ts.
    function hasValidPlanDetails(plan) {
      return isLineWithin(plan.title, 80) && plan.title.trim() != ''
        && isTextWithin(plan.description, 500)
        && plan.category in ['study', 'sport', 'party', 'event', 'other']
        && plan.startsAt is timestamp && plan.endsAt is timestamp
        && plan.endsAt > plan.startsAt
        && plan.endsAt <= plan.startsAt + duration.value(14, 'd')
        && isLineWithin(plan.placeName, 80) && plan.placeName.trim() != ''
        && hasValidPin(plan)
        && (plan.capacity == null
          || (plan.capacity is int && plan.capacity >= 1 && plan.capacity <= 2000
            && plan.capacity >= plan.attendeeIds.size()))
        && plan.visibility in ['university', 'friends'];
    }

    function isValidNewPlan(plan) {
      return hasExactFields(plan, getPlanDetailFields()
          .concat(['hostId', 'universityId', 'state', 'attendeeIds', 'hidden', 'createdAt']))
        && plan.state == 'open' && plan.attendeeIds == [] && plan.hidden == false
        && plan.createdAt == request.time
        && plan.startsAt > request.time
        && hasValidPlanDetails(plan);
    }

    // A running plan keeps its start. Narrowing the audience would shut out people who have joined.
    function isValidPlanEdit(plan, editedPlan) {
      return plan.state in ['open', 'full'] && plan.endsAt >= request.time && !plan.hidden
        && changesOnly(getPlanDetailFields())
        && (editedPlan.startsAt == plan.startsAt || editedPlan.startsAt > request.time)
        && editedPlan.endsAt > request.time
        && (editedPlan.visibility in [plan.visibility, 'university'] || plan.attendeeIds == [])
        && hasValidPlanDetails(editedPlan);
    }

    match /planEntries/{entryId} {
      allow read: if isEntryForRequester();
    }

    match /plans/{planId} {
      allow get: if isOwner(resource.data.hostId)
        || (resource.data.hidden == false
          && isInAudience(resource.data.hostId, resource.data.universityId, resource.data.visibility));

      // The Going filter. A block or an unfriending takes the attendee out of the host's active plans.
      allow list: if isOwner(resource.data.hostId)
        || (isActiveDevice() && request.auth.uid in resource.data.attendeeIds
          && resource.data.hidden == false && resource.data.state in ['open', 'full']);

      allow create: if isOwner(request.resource.data.hostId)
        && isMemberOf(request.resource.data.universityId)
        && !isSuspended()
        && planId.matches('[A-Za-z0-9_-]{1,64}')
        // The chat of a deleted plan outlives it, and must not pass to a new host.
        && !exists(/databases/$(database)/documents/conversations/$('plan-' + planId))
        && isValidNewPlan(request.resource.data);

      allow update: if isOwner(resource.data.hostId)
        && !isSuspended()
        && isValidPlanEdit(resource.data, request.resource.data);
    }

    // ---- Tokens and ranking. No client writes any of it. ----

    match /tokenEvents/{eventId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /universities/{universityId}/rankings/{period} {
      allow get: if isMemberOf(universityId);

      match /scores/{userId} {
        allow read: if isMemberOf(universityId);
      }
    }

    // ---- Calls. Only callables change a call, and latestCalls is the server's alone. ----

    // deviceIds maps each participant to the one device on which they take part.
    function isSignalOf(signal, call) {
      return hasExactFields(signal,
          ['senderId', 'recipientId', 'linkId', 'sequence', 'ciphertext', 'wrappedKey', 'expiresAt'])
        && signal.senderId == request.auth.uid
        && call.deviceIds[request.auth.uid] == request.auth.token.deviceId
        && signal.recipientId in call.deviceIds
        && isId(signal.linkId)
        && signal.sequence is int
        && signal.ciphertext is string
        && signal.ciphertext.size() <= 65536
        && signal.wrappedKey is string
        && signal.wrappedKey.size() == 64
        && signal.expiresAt is timestamp
        && signal.expiresAt <= request.time + duration.value(2, 'd');
    }

    match /calls/{callId} {
      allow read: if isActiveDevice() && request.auth.uid in resource.data.memberIds;
      // Implied by the line above, but a query on ringingIds cannot prove that.
      allow list: if isActiveDevice() && request.auth.uid in resource.data.ringingIds;

      match /signals/{signalId} {
        allow read: if isOwner(resource.data.recipientId);
        allow create: if isActiveDevice()
          && !isSuspended()
          && isSignalOf(request.resource.data,
            get(/databases/$(database)/documents/calls/$(callId)).data)
          && !isBlockedEitherWay(request.resource.data.recipientId);
      }
    }

    // ---- Notifications. pushTokens and planReminders are the server's alone. ----

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.userId);
    }

    function isNotificationSettings(settings) {
      return settings.keys().hasOnly(['messages', 'calls', 'comments', 'likes', 'plans', 'friends'])
        && settings.values().hasOnly([true, false]);
    }

    match /notificationSettings/{userId} {
      allow get: if isOwner(userId);
      allow create, update: if isOwner(userId) && isNotificationSettings(request.resource.data);
    }

    // ---- Assistant ----

    match /accounts/{userId}/assistantTurns/{turnId} {
      allow read: if isOwner(userId);
    }

    match /assistantQuotas/{userId} {
      allow get: if isOwner(userId);
    }

    // ---- Reports and moderation ----

    function isReportablePost(post) {
      return canReadPost(post) && post.authorId != request.auth.uid;
    }

    function isReportablePlan(plan) {
      return isInAudience(plan.hostId, plan.universityId, plan.visibility)
        && plan.hostId != request.auth.uid;
    }

    function isReportableMessage(message) {
      return request.auth.uid in message.recipientIds
        && message.senderId != request.auth.uid
        && !(message.kind in ['system', 'deleted']);
    }

    // A block does not stop a report of a user, comment or message, so it protects no harasser.
    function isReportableTarget(type, parentId, id) {
      return (type == 'user' && parentId == ''
          && id != request.auth.uid && isMemberOf(getUser(id).universityId))
        || (type == 'post' && parentId == '' && isReportablePost(getPost(id)))
        || (type == 'plan' && parentId == ''
          && isReportablePlan(get(/databases/$(database)/documents/plans/$(id)).data))
        || (type == 'comment' && isId(parentId) && canReadPost(getPost(parentId))
          && get(/databases/$(database)/documents/posts/$(parentId)/comments/$(id)).data.authorId
            != request.auth.uid)
        || (type == 'message' && isId(parentId) && isReportableMessage(
          get(/databases/$(database)/documents/conversations/$(parentId)/messages/$(id)).data));
    }

    function isNewReport(reportId, report) {
      return hasExactFields(report, ['reporterId', 'universityId', 'targetType', 'targetId',
          'parentId', 'reason', 'note', 'contentKey', 'state', 'createdAt'])
        && isOwner(report.reporterId)
        && isMemberOf(report.universityId)
        && isId(report.targetId)
        && reportId == [report.reporterId, report.targetType, report.parentId, report.targetId].join(':')
        && report.reason in ['spam', 'harassment', 'nudity', 'other']
        && isTextWithin(report.note, 500)
        && (report.targetType == 'message'
          ? report.contentKey is string && report.contentKey.size() == 44
          : report.contentKey == null)
        && report.state == 'open'
        && report.createdAt == request.time
        && isReportableTarget(report.targetType, report.parentId, report.targetId);
    }

    // The id names the reporter and the target. A resolved report can be replaced; an open one cannot.
    match /reports/{reportId} {
      allow get: if isOwner(reportId.split(':')[0]);
      allow create: if isNewReport(reportId, request.resource.data);
      allow update: if resource.data.state != 'open' && isNewReport(reportId, request.resource.data);
    }

    // A reported moderator must not learn who reported them.
    match /reportEvidence/{reportId} {
      allow read: if isModeratorOf(resource.data.universityId)
        && resource.data.authorId != request.auth.uid;
    }

    match /moderationActions/{actionId} {
      allow read: if isModeratorOf(resource.data.universityId);
    }
  }
}
