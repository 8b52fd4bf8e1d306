
    match /users/{uid}/recordings/{recordingId} {
      allow read: if isOwner(uid);
    }
