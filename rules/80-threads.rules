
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

      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid) && canReadThread(getThread(threadId))
        && isValidReadReceipt(request.resource.data);
    }
