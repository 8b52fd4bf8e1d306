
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
