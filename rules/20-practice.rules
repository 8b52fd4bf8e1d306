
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
