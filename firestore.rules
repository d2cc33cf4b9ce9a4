rules_version = '2';

// Whatever has no rule here is closed to clients: reportAuthors, reportVotes, rateLimits, speedSamples, speedHistory,
// trafficSnapshots, speedTotals, speedProfiles, segmentKeys and deletedUsers.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token stays valid for up to an hour after its user was deleted.
    function isExistingOwner(userId) {
      return isOwner(userId) && !exists(/databases/$(database)/documents/deletedUsers/$(userId));
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasOnly(keys) && data.keys().hasAll(keys);
    }

    function isText(value, minSize, maxSize) {
      return value is string && value.size() >= minSize && value.size() <= maxSize;
    }

    function isUuid(value) {
      return value.matches('[0-9a-f-]{36}');
    }

    function isMinuteOfDay(value) {
      return value is int && value >= 0 && value < 1440;
    }

    function isSchedule(schedule) {
      return hasExactKeys(schedule, ['weekdays', 'startMinute', 'endMinute'])
        && schedule.weekdays is list
        && schedule.weekdays.size() <= 7
        && schedule.weekdays.hasOnly([0, 1, 2, 3, 4, 5, 6])
        && isMinuteOfDay(schedule.startMinute)
        && isMinuteOfDay(schedule.endMinute);
    }

    function hasRouteFields(route) {
      return isText(route.name, 1, 80)
        && isText(route.polyline, 4, 20000)
        && (route.schedule == null || isSchedule(route.schedule));
    }

    function isMonitoredRoute(route) {
      let keys = ['name', 'polyline', 'schedule', 'routeId', 'phoneId', 'expiresAt'];
      return (hasExactKeys(route, keys) || hasExactKeys(route, keys.concat(['stays'])))
        && hasRouteFields(route)
        && route.get('stays', '').matches('([0-9]{1,7}:[0-9]{1,5};){0,20}')
        && isUuid(route.routeId)
        && isText(route.phoneId, 1, 64)
        && route.expiresAt is timestamp;
    }

    function isVersion1Route(route) {
      return hasExactKeys(route, ['name', 'polyline', 'schedule']) && hasRouteFields(route);
    }

    // The owner writes pushToken and nothing else. A role, a plan or any other field is the server's to write.
    function isProfileChange(changedKeys) {
      let pushToken = request.resource.data.pushToken;
      return changedKeys.hasOnly(['pushToken']) && (pushToken == null || isText(pushToken, 1, 256));
    }

    match /reports/{reportId} {
      allow get;
      allow list: if request.query.limit <= 500;
    }

    match /alertStates/{userId} {
      allow delete: if isOwner(userId);
    }

    match /users/{userId} {
      allow get: if isOwner(userId);
      allow create: if isExistingOwner(userId) && isProfileChange(request.resource.data.keys());
      allow update: if isExistingOwner(userId)
        && isProfileChange(request.resource.data.diff(resource.data).affectedKeys());
      allow delete: if isOwner(userId) && resource.data.keys().hasOnly(['pushToken']);

      match /favouriteRoutes/{documentId} {
        allow read, delete: if isOwner(userId);
        // Rules cannot count documents, so the limit of 20 routes is the 20 document ids from 0 to 19.
        allow create, update: if isExistingOwner(userId)
          && documentId.matches('1?[0-9]')
          && isMonitoredRoute(request.resource.data);
        // Version 1 uses the route's UUID as documentId. checkFavourites deletes those documents beyond the limit.
        allow create, update: if isExistingOwner(userId)
          && isUuid(documentId)
          && isVersion1Route(request.resource.data);
      }

      match /alerts/{alertId} {
        allow read, delete: if isOwner(userId);
      }
    }
  }
}
