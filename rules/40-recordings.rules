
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
