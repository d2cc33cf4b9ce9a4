rules_version = '2';

// Whatever has no rule here is closed to clients: reportAuthors, reportVotes, rateLimits, speedSamples, speedHistory,
// trafficSnapshots and alertStates.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasOnly(keys) && data.keys().hasAll(keys);
    }

    function isText(value, minSize, maxSize) {
      return value is string && value.size() >= minSize && value.size() <= maxSize;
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

    function isMonitoredRoute(route) {
      return hasExactKeys(route, ['name', 'polyline', 'schedule'])
        && isText(route.name, 1, 80)
        && isText(route.polyline, 4, 20000)
        && (route.schedule == null || isSchedule(route.schedule));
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

    match /users/{userId} {
      allow get: if isOwner(userId);
      allow create: if isOwner(userId) && isProfileChange(request.resource.data.keys());
      allow update: if isOwner(userId) && isProfileChange(request.resource.data.diff(resource.data).affectedKeys());
      allow delete: if isOwner(userId) && resource.data.keys().hasOnly(['pushToken']);

      match /favouriteRoutes/{routeId} {
        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && routeId.matches('[0-9a-f-]{36}')
          && isMonitoredRoute(request.resource.data);
      }

      match /alerts/{alertId} {
        allow read, delete: if isOwner(userId);
      }
    }
  }
}
