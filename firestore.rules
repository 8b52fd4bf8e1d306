rules_version = '2';

// A client writes only documents that it owns, with an allowlist of typed, bounded fields. Records with two
// owners, roles and derived figures are written only by the server. Whatever is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function getAccount(uid) {
      return get(/databases/$(database)/documents/accounts/$(uid)).data;
    }

    // An ID token stays valid for an hour after its user is disabled, so every rule checks the account.
    function isActiveUser() {
      return request.auth != null && getAccount(request.auth.uid).status == 'active';
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid && isActiveUser();
    }

    // hiddenUserIds lists blocks in both directions.
    function isUnblocked(uid) {
      return isActiveUser() && !(uid in getAccount(request.auth.uid).hiddenUserIds);
    }

    function canViewUser(uid) {
      return isUnblocked(uid) && getAccount(uid).status == 'active';
    }

    function getPairId(firstUid, secondUid) {
      return firstUid < secondUid ? firstUid + '_' + secondUid : secondUid + '_' + firstUid;
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isIntInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // Rules cannot count user-perceived characters, so they allow ten times maxLength.
    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength * 10;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    // Firestore reserves the form __name__, so a trigger that reads such an id would fail on every retry.
    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}') && !value.matches('__.*__');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    // Epoch milliseconds, before the year 2100.
    function isInstant(value) {
      return isIntInRange(value, 0, 4102444800000);
    }

    // timestamp.date fails for a date that does not exist, such as February 30.
    function isLocalDate(value) {
      return value is string && value.matches('20[0-9]{2}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day() == int(value[8:10]);
    }

    match /accounts/{uid} {
      allow get: if isOwner(uid);
    }

    // A profile and its handle change in one batch, so each user holds exactly one handle.
    match /profiles/{uid} {
      function isInstrumentList(value) {
        return value is list && isIntInRange(value.size(), 1, 8) && value.toSet().size() == value.size()
          && value.hasOnly([
            'piano', 'violin', 'guitar', 'voice', 'cello', 'flute', 'clarinet', 'saxophone', 'viola',
            'trumpet', 'drums', 'bassGuitar', 'accordion', 'bagpipes', 'banjo', 'bansuri', 'bassClarinet',
            'bassoon', 'classicalGuitar', 'cornet', 'doubleBass', 'electricGuitar', 'englishHorn', 'erhu',
            'euphonium', 'flugelhorn', 'frenchHorn', 'guzheng', 'handDrums', 'harmonica', 'harp',
            'harpsichord', 'keyboard', 'lute', 'mandolin', 'marimba', 'oboe', 'organ', 'oud', 'percussion',
            'piccolo', 'recorder', 'sitar', 'tabla', 'timpani', 'tinWhistle', 'trombone', 'tuba', 'ukulele',
            'vibraphone', 'violaDaGamba']);
      }

      function isValidProfile(data) {
        return hasExactFields(data, ['handle', 'displayName', 'avatarFileId', 'instruments', 'level'])
          && data.handle is string && data.handle.matches('[a-z0-9_]{3,20}')
          && isText(data.displayName, 30) && data.displayName.trim().size() >= 2
          && isOptionalId(data.avatarFileId)
          && isInstrumentList(data.instruments)
          && data.level in ['beginner', 'intermediate', 'advanced', 'professional'];
      }

      function ownsHandleAfter(handle) {
        return getAfter(/databases/$(database)/documents/handles/$(handle)).data.uid == uid;
      }

      allow get: if canViewUser(uid);
      allow create: if isOwner(uid) && isValidProfile(request.resource.data)
        && ownsHandleAfter(request.resource.data.handle)
        && existsAfter(/databases/$(database)/documents/users/$(uid));
      allow update: if isOwner(uid) && isValidProfile(request.resource.data)
        && (request.resource.data.handle == resource.data.handle
          || (ownsHandleAfter(request.resource.data.handle)
            && !existsAfter(/databases/$(database)/documents/handles/$(resource.data.handle))));
    }

    // Nobody reads these: availability is a rate-limited callable.
    match /handles/{handle} {
      function isCallerHandleAfter() {
        return getAfter(/databases/$(database)/documents/profiles/$(request.auth.uid)).data.handle == handle;
      }

      allow create: if isOwner(request.resource.data.uid) && hasExactFields(request.resource.data, ['uid'])
        && !handle.matches('sostenuto.*|admin|moderator|support') && isCallerHandleAfter();
      // Accepts the replay of a batch whose acknowledgement was lost.
      allow update: if isOwner(resource.data.uid) && request.resource.data == resource.data;
      allow delete: if isOwner(resource.data.uid) && !isCallerHandleAfter();
    }

    match /users/{uid} {
      function isValidNotifications(notifications) {
        return hasExactFields(notifications, ['buddyStarted', 'buddyRequest', 'message', 'sharedStreakAtRisk'])
          && notifications.values().hasOnly([true, false]);
      }

      function isSparkTypeList(value) {
        return value is list && value.size() <= 6
          && value.hasOnly(['warmup', 'technique', 'repertoire', 'sightreading', 'theory', 'challenge']);
      }

      function isValidSettings(data) {
        return hasExactFields(data, ['timeZone', 'dailyGoalMin', 'reminderTime', 'notifications', 'sparkInterests',
            'excludedSparkTypes', 'isDiscoverable', 'sharesActivity'])
          && data.timeZone is string && data.timeZone.matches('[A-Za-z0-9_+/-]{1,64}')
          && isIntInRange(data.dailyGoalMin, 5, 240)
          && (data.reminderTime == null || data.reminderTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]'))
          && isValidNotifications(data.notifications)
          && isSparkTypeList(data.sparkInterests)
          && isSparkTypeList(data.excludedSparkTypes)
          && data.isDiscoverable is bool
          && data.sharesActivity is bool;
      }

      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid) && isValidSettings(request.resource.data);
    }

    // Any past date and an identical replay are accepted, because the phone queues sessions offline.
    match /users/{uid}/sessions/{sessionId} {
      function isValidSession(data) {
        return hasExactFields(data, ['pieceId', 'startedAt', 'durationSec', 'goal', 'note', 'mood', 'source',
            'sparkId', 'localDate'])
          && isOptionalId(data.pieceId)
          && isInstant(data.startedAt)
          && isIntInRange(data.durationSec, 60, 36000)
          && isOptionalText(data.goal, 120)
          && isOptionalText(data.note, 1000)
          && (data.mood == null || isIntInRange(data.mood, 1, 5))
          && data.source in ['timer', 'manual']
          && isOptionalId(data.sparkId)
          && isLocalDate(data.localDate);
      }

      allow read, delete: if isOwner(uid);
      allow create, update: if isOwner(uid) && isId(sessionId) && isValidSession(request.resource.data);
    }

    match /users/{uid}/pieces/{pieceId} {
      function isValidPiece(data) {
        return hasExactFields(data, ['title', 'composer', 'status', 'isShownToOthers', 'createdAt'])
          && isText(data.title, 100)
          && isOptionalText(data.composer, 60)
          && data.status in ['learning', 'polishing', 'performing', 'archived']
          && data.isShownToOthers is bool
          && isInstant(data.createdAt);
      }

      allow read, delete: if isOwner(uid);
      allow create, update: if isOwner(uid) && isId(pieceId) && isValidPiece(request.resource.data);
    }

    match /users/{uid}/pieceStats/{pieceId} {
      allow read: if isOwner(uid);
    }

    match /userStats/{uid} {
      allow get: if canViewUser(uid);

      match /yearlyTotals/{year} {
        allow get: if canViewUser(uid);
        allow list: if isOwner(uid);
      }
    }

    match /users/{uid}/sparks/{date} {
      function isSparkStatus(value) {
        return value in ['offered', 'accepted', 'done', 'dismissed'];
      }

      function isSpark(data) {
        return hasExactFields(data, ['date', 'type', 'title', 'body', 'minutes', 'pieceId', 'status'])
          && data.date == date && isLocalDate(date)
          && data.type in ['warmup', 'technique', 'repertoire', 'sightreading', 'theory', 'challenge']
          && isText(data.title, 60) && isText(data.body, 300)
          && isIntInRange(data.minutes, 1, 60)
          && isOptionalId(data.pieceId)
          && isSparkStatus(data.status);
      }

      allow read: if isOwner(uid);
      allow create: if isOwner(uid) && isSpark(request.resource.data);
      // Only the swapSpark function replaces the content. Deletion is denied, because it would be a free swap.
      allow update: if isOwner(uid)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['status'])
        && isSparkStatus(request.resource.data.status)
        && resource.data.status != 'done';
    }

    match /users/{uid}/recordings/{recordingId} {
      // Rules have no loops, so only an allowlist can check each element. Posts show a copy of these levels.
      function isValidLevels(levels) {
        return levels is list && levels.size() <= 80 && levels.hasOnly([
          0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26,
          27, 28, 29, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40, 41, 42, 43, 44, 45, 46, 47, 48, 49, 50, 51,
          52, 53, 54, 55, 56, 57, 58, 59, 60, 61, 62, 63, 64, 65, 66, 67, 68, 69, 70, 71, 72, 73, 74, 75, 76,
          77, 78, 79, 80, 81, 82, 83, 84, 85, 86, 87, 88, 89, 90, 91, 92, 93, 94, 95, 96, 97, 98, 99, 100]);
      }

      function isValidRecording(data) {
        return hasExactFields(data, ['kind', 'fileId', 'durationSec', 'title', 'pieceId', 'sessionId', 'createdAt',
            'levels', 'isUploaded'])
          && data.kind in ['audio', 'video']
          && isId(data.fileId)
          && isIntInRange(data.durationSec, 1, data.kind == 'audio' ? 1200 : 300)
          && isText(data.title, 60)
          && isOptionalId(data.pieceId)
          && isOptionalId(data.sessionId)
          && isInstant(data.createdAt)
          && isValidLevels(data.levels)
          && data.isUploaded is bool;
      }

      allow read, delete: if isOwner(uid);
      allow create: if isOwner(uid) && isId(recordingId) && isValidRecording(request.resource.data);
      // A changed fileId would leave the stored file without a document whose deletion removes it.
      allow update: if isOwner(uid) && isValidRecording(request.resource.data)
        && request.resource.data.fileId == resource.data.fileId;
    }

    // A block removes the link, so buddies never have a block between them. No client reads buddies/{pairId}:
    // it would reveal a declined request to its sender.
    function isBuddy(uid) {
      let link = /databases/$(database)/documents/buddies/$(getPairId(request.auth.uid, uid));
      return exists(link) && get(link).data.status == 'accepted';
    }

    match /buddyLists/{uid} {
      allow get: if isOwner(uid);
    }

    match /blocks/{blockId} {
      allow read: if isOwner(resource.data.blockerId);
    }

    match /sharedStreaks/{pairId} {
      allow read: if isActiveUser() && request.auth.uid in resource.data.userIds;
    }

    // A deleted post has the kind 'deleted', and a session card without entries has nothing to show.
    function canReadPost(post) {
      return (post.kind == 'win' || (post.kind == 'session' && post.entries.size() > 0))
        && (isOwner(post.authorId)
          || (!post.hidden && canViewUser(post.authorId) && (post.visibility == 'public' || isBuddy(post.authorId))));
    }

    match /posts/{postId} {
      function getPost() {
        return get(/databases/$(database)/documents/posts/$(postId)).data;
      }

      function canReactToPost() {
        return canReadPost(getPost()) && !getPost().hidden;
      }

      // The id's prefix keeps a user from taking another user's id or the id of a session card.
      function isValidWin(data) {
        return postId.matches(request.auth.uid + '_win-[A-Za-z0-9-]{1,64}')
          && hasExactFields(data, ['authorId', 'kind', 'text', 'recordingId', 'recordingPreview', 'visibility',
            'hidden', 'createdAt'])
          && data.kind == 'win'
          && isText(data.text, 280)
          && isOptionalId(data.recordingId)
          && data.recordingPreview == null
          && data.visibility in ['buddies', 'public']
          && data.hidden == false
          && data.createdAt == request.time;
      }

      allow get: if canReadPost(resource.data);
      // The public wins on a profile.
      allow list: if resource.data.visibility == 'public' && resource.data.hidden == false
        && canViewUser(resource.data.authorId);
      allow create: if isOwner(request.resource.data.authorId) && isValidWin(request.resource.data);

      match /cheers/{uid} {
        allow get, delete: if isOwner(uid);
        // A count is a list query, so only the post's author knows it.
        allow list: if isOwner(getPost().authorId);
        allow create, update: if isOwner(uid) && canReactToPost() && getPost().authorId != uid
          && request.resource.data == {'userId': uid, 'createdAt': request.time};
      }

      match /comments/{commentId} {
        function isValidComment(data) {
          return isId(commentId)
            && hasExactFields(data, ['authorId', 'text', 'createdAt'])
            && isText(data.text, 500)
            && data.createdAt == request.time;
        }

        allow read: if canReadPost(getPost());
        allow create: if isOwner(request.resource.data.authorId) && canReactToPost()
          && isValidComment(request.resource.data);
      }
    }

    match /users/{uid}/feed/{pointerId} {
      allow read: if isOwner(uid);
    }

    match /practicingNow/{uid} {
      allow get: if canViewUser(uid) && isBuddy(uid);
    }

    match /users/{uid}/practicingBuddies/{buddyId} {
      allow read: if isOwner(uid);
    }

    match /reportedTargets/{uid} {
      allow get: if isOwner(uid);
    }

    // The host role and the membership are written only by the server. The room list is a callable.
    match /rooms/{roomId} {
      function isParticipant() {
        return isActiveUser()
          && request.auth.uid in get(/databases/$(database)/documents/rooms/$(roomId)).data.participantIds;
      }

      allow get: if isActiveUser() && request.auth.uid in resource.data.participantIds;

      // The server creates and deletes a presence with the membership, so only a participant has one to update.
      match /presence/{uid} {
        function isValidPresence(data) {
          return data.diff(resource.data).affectedKeys()
              .hasOnly(['pieceTitle', 'timerStartedAt', 'accumulatedSec', 'paused', 'heartbeatAt', 'sentAt'])
            && isOptionalText(data.pieceTitle, 100)
            && (data.timerStartedAt == null || isInstant(data.timerStartedAt))
            && data.accumulatedSec is number && data.accumulatedSec >= 0 && data.accumulatedSec <= 36000
            && data.paused is bool
            && isInstant(data.sentAt)
            && data.heartbeatAt == request.time;
        }

        allow read: if isParticipant();
        allow update: if isOwner(uid) && isValidPresence(request.resource.data);
      }

      match /messages/{messageId} {
        function isOwnMessage(data) {
          return isParticipant() && hasExactFields(data, ['authorId', 'text', 'sentAt'])
            && data.authorId == request.auth.uid && data.sentAt == request.time;
        }

        function isChatText(data) {
          return isId(messageId) && !messageId.matches('cheer_.*') && isText(data.text, 280);
        }

        // A user has one cheer document, so its previous time limits the rate.
        function isCheer(data) {
          return messageId == 'cheer_' + request.auth.uid && data.text == null;
        }

        allow read: if isParticipant();
        allow create: if isOwnMessage(request.resource.data)
          && (isChatText(request.resource.data) || isCheer(request.resource.data));
        allow update: if isOwnMessage(request.resource.data) && isCheer(request.resource.data)
          && request.time >= resource.data.sentAt + duration.value(5, 's');
      }
    }

    function getThread(threadId) {
      return get(/databases/$(database)/documents/threads/$(threadId)).data;
    }

    // A trigger closes a direct thread after a block. The last condition covers the time until it has run.
    function canReadThread(thread) {
      return isActiveUser() && request.auth.uid in thread.memberIds
        && !thread.pairUserIds.hasAny(getAccount(request.auth.uid).hiddenUserIds);
    }

    match /threads/{threadId} {
      allow get: if canReadThread(resource.data);
      allow list: if isActiveUser() && request.auth.uid in resource.data.memberIds;

      match /messages/{messageId} {
        // A direct thread is read-only unless its two users are buddies.
        function canWriteToThread(thread) {
          return canReadThread(thread)
            && (thread.kind == 'group' || isBuddy(thread.pairUserIds.removeAll([request.auth.uid])[0]));
        }

        function isValidMessage(data) {
          return isId(messageId)
            && hasExactFields(data, ['senderId', 'text', 'sentAt'])
            && isText(data.text, 2000)
            && data.sentAt == request.time;
        }

        allow read: if canReadThread(getThread(threadId));
        allow create: if isOwner(request.resource.data.senderId) && canWriteToThread(getThread(threadId))
          && isValidMessage(request.resource.data);
      }
    }

    match /users/{uid}/threadReadReceipts/{threadId} {
      function isValidReadReceipt(data) {
        return data.keys().hasOnly(['lastReadAt', 'isMuted'])
          && isInstant(data.get('lastReadAt', 0))
          && data.get('isMuted', false) is bool;
      }

      allow read: if isOwner(uid);
      allow create, update: if isOwner(uid) && canReadThread(getThread(threadId))
        && isValidReadReceipt(request.resource.data);
    }
  }
}
