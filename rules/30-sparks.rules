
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
