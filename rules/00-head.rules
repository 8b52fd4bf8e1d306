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
