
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
