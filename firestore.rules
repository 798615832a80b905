rules_version = '2';

// Every collection without a match here is closed to clients: only the functions read and write it.
// The limits repeat those of packages/domain, and tests/firestore checks that the two agree.
service cloud.firestore {
  match /databases/{database}/documents {
    function getUserPath(uid) {
      return /databases/$(database)/documents/users/$(uid);
    }

    // An anonymous user is a guest, not an account.
    function isAccount(uid) {
      return request.auth != null
        && request.auth.uid == uid
        && request.auth.token.firebase.sign_in_provider != 'anonymous';
    }

    // An ID token outlives its account's deletion and its session's revocation by up to an hour. The user document,
    // which only the functions create and delete, ends its access at once.
    function isOwner(uid) {
      return isAccount(uid)
        && exists(getUserPath(uid))
        && request.auth.token.auth_time >= get(getUserPath(uid)).data.sessionsValidSinceSec;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isName(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isDimension(value, maxValue) {
      return value is number && value > 0 && value <= maxValue;
    }

    function isValidProfile(profile) {
      return (profile.displayName == null || isName(profile.displayName, 60))
        && profile.units in ['metric', 'imperial']
        && profile.prefersNauticalUnits is bool
        && profile.safetyAckVersion is string
        && profile.safetyAckVersion.size() <= 32;
    }

    function isValidBoat(boat, uid, boatId) {
      return boat.keys().hasOnly([
          'formatVersion', 'id', 'userId', 'name', 'type', 'lengthM', 'beamM', 'draftM', 'airDraftM', 'cruiseKmh',
          'isActive', 'updatedAt'
        ])
        && boat.formatVersion == 1
        && boat.id == boatId
        && boat.userId == uid
        && isName(boat.name, 40)
        && boat.type in ['motor', 'sail', 'row']
        && isDimension(boat.lengthM, 60)
        && isDimension(boat.beamM, 60)
        && isDimension(boat.draftM, 5)
        && isDimension(boat.airDraftM, 30)
        && isDimension(boat.cruiseKmh, 60)
        && boat.cruiseKmh >= 1
        && boat.isActive is bool
        && boat.updatedAt.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}[.][0-9]{3}Z');
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow update: if isOwner(uid)
        && changesOnly(['displayName', 'units', 'prefersNauticalUnits', 'safetyAckVersion'])
        && isValidProfile(request.resource.data);

      match /boats/{boatId} {
        allow read, delete: if isOwner(uid);
        allow create, update: if isOwner(uid) && isValidBoat(request.resource.data, uid, boatId);
      }

      // A route and its chunks are deleted in one batch, so content cannot outlast the route that counts against the
      // free limit.
      match /routes/{routeId} {
        allow read: if isOwner(uid);
        allow update: if isOwner(uid) && changesOnly(['name']) && isName(request.resource.data.name, 60);
        allow delete: if isOwner(uid)
          && !existsAfter(/databases/$(database)/documents/users/$(uid)/routes/$(routeId)/chunks/0);

        match /chunks/{chunkIndex} {
          allow read: if isOwner(uid);
          allow delete: if isOwner(uid)
            && !existsAfter(/databases/$(database)/documents/users/$(uid)/routes/$(routeId));
        }
      }
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
