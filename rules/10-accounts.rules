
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
