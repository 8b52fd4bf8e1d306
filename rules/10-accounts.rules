
    match /accounts/{uid} {
      allow get: if isOwner(uid);
    }

    match /profiles/{uid} {
      allow get: if canViewUser(uid);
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
