rules_version = '2';

// A user writes only under their own uid. Whatever is not allowed here is denied. A request may read at most two
// Firestore documents.
service firebase.storage {
  match /b/{bucket}/o {
    function getAccount(uid) {
      return firestore.get(/databases/(default)/documents/accounts/$(uid)).data;
    }

    // An ID token stays valid for an hour after its user is disabled, so every rule checks the account.
    function isActiveUser() {
      return request.auth != null && getAccount(request.auth.uid).status == 'active';
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid && isActiveUser();
    }

    function canViewUser(uid) {
      return isActiveUser()
        && !(uid in getAccount(request.auth.uid).hiddenUserIds)
        && getAccount(uid).status == 'active';
    }

    function isValidUpload(fileId, contentTypePattern, maxMegabytes) {
      return fileId.matches('[A-Za-z0-9_-]{1,128}')
        && request.resource.contentType.matches(contentTypePattern)
        && request.resource.size <= maxMegabytes * 1024 * 1024;
    }

    // An upload may replace its own file, because the SDK repeats a request whose response was lost.
    match /avatars/{uid}/{fileId} {
      allow get: if canViewUser(uid);
      allow create, update: if isOwner(uid) && isValidUpload(fileId, 'image/jpeg', 1);
      allow delete: if isOwner(uid);
    }

    // Another user hears a shared recording only through a signed URL from a callable.
    match /recordings/{uid}/{fileId} {
      allow get, delete: if isOwner(uid);
      allow create, update: if isOwner(uid) && isValidUpload(fileId, '(audio|video)/.+', 200);
    }
  }
}
