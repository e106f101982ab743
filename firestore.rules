rules_version = '2';

// Clients create their own denied events, incidents, panic alerts and handover notes, and update
// their own pushToken. The server makes every other write. What no rule allows is denied.
// The lengths, durations and enums repeat domain/limits.ts and domain/entities.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    // Identity and session

    // An ID token outlives a change to its account by up to an hour, so the token and the user
    // document must both allow a request. Their roles may differ: a promotion or demotion must
    // not refuse a queued record or a panic alert.
    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isStaffRole(role) {
      return role in ['guard', 'supervisor', 'admin'];
    }

    function isSupervisorRole(role) {
      return role in ['supervisor', 'admin'];
    }

    function hasStaffRole() {
      return isStaffRole(request.auth.token.role);
    }

    function hasSupervisorRights() {
      return isSupervisorRole(request.auth.token.role) && isSupervisorRole(getUser().role);
    }

    function isStaffAccount() {
      let user = getUser();
      return hasStaffRole()
        && user.disabled == false
        && isStaffRole(user.role)
        && user.siteId == request.auth.token.siteId;
    }

    function getSessionExpiry() {
      return timestamp.value(request.auth.token.auth_time * 1000) + duration.value(12, 'h');
    }

    function isSessionActive() {
      return request.time < getSessionExpiry();
    }

    function isStaff() {
      return isStaffAccount() && isSessionActive();
    }

    // The outbox keeps sending for 24 hours after the session expires.
    function isStaffWithinGrace() {
      return isStaffAccount() && request.time < getSessionExpiry() + duration.value(24, 'h');
    }

    // Reads

    function canReadSite(siteId) {
      return isStaff() && siteId == request.auth.token.siteId;
    }

    // The app reads a record back after a refused create, and listens to its panic alert before
    // the document exists.
    function canReadBack(ownerField) {
      return isStaffWithinGrace() && (resource == null || isOwnRecord(resource.data, ownerField));
    }

    // Field values

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isCount(value) {
      return value is int && value >= 0;
    }

    function isDocumentId(value) {
      return value.matches('[^/]{1,128}');
    }

    function getUuidPattern() {
      return '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';
    }

    function isOwnPhotoKey(photoKey) {
      let prefix = request.auth.token.siteId + '/' + request.auth.uid + '/';
      return photoKey.matches(prefix + getUuidPattern() + '[.]jpg');
    }

    function areOwnPhotoKeys(photoKeys) {
      return photoKeys is list
        && photoKeys.size() <= 5
        && (photoKeys.size() < 1 || isOwnPhotoKey(photoKeys[0]))
        && (photoKeys.size() < 2 || isOwnPhotoKey(photoKeys[1]))
        && (photoKeys.size() < 3 || isOwnPhotoKey(photoKeys[2]))
        && (photoKeys.size() < 4 || isOwnPhotoKey(photoKeys[3]))
        && (photoKeys.size() < 5 || isOwnPhotoKey(photoKeys[4]));
    }

    // Rules cannot iterate, so the total is bounded: 600 tokens of at most 24 UTF-16 code units.
    function areSearchTokens(tokens) {
      return tokens.size() <= 600 && tokens.join('').size() <= 600 * 24;
    }

    function areCoordinates(lat, lng) {
      return lat >= -90 && lat <= 90 && lng >= -180 && lng <= 180;
    }

    function hasValidLocation(data) {
      return !data.keys().hasAny(['lat', 'lng']) || areCoordinates(data.lat, data.lng);
    }

    // Records that clients create. Reading an absent field is an error, which denies the write,
    // so a field that is read without a presence check is required. The owner's name is a snapshot
    // and is not compared with the user document: a rename must not refuse a queued record.

    function isOwnRecord(data, ownerField) {
      return data[ownerField] == request.auth.uid && data.siteId == request.auth.token.siteId;
    }

    // A plain uuid cannot occupy the server's event ids, <visitId>-entry and <visitId>-exit.
    function canCreateRecord(recordId, ownerField) {
      let data = request.resource.data;
      return isStaffWithinGrace()
        && isOwnRecord(data, ownerField)
        && recordId.matches(getUuidPattern())
        && data.id == recordId
        && data.receivedAt == request.time;
    }

    // actionTime comes from the phone's clock, which may be ahead of request.time.
    function wasMadeInSession(actionTime) {
      return isSessionActive() || actionTime < getSessionExpiry();
    }

    function isDeniedEvent(data) {
      return data.keys().hasOnly([
          'at', 'companions', 'guardId', 'guardName', 'id', 'movement', 'note', 'passId',
          'passType', 'photoKey', 'plate', 'reason', 'receivedAt', 'searchTokens', 'siteId',
          'unitId', 'unitLabel', 'verifiedOffline', 'visitorName'
        ])
        && data.movement == 'denied'
        && data.reason in [
          'already_used', 'expired', 'not_yet_valid', 'revoked', 'invalid_code', 'wrong_site',
          'identity_mismatch', 'no_identification', 'host_unreachable', 'suspicious_behavior',
          'other', 'host_declined'
        ]
        && data.at is timestamp
        && isText(data.guardName, 120)
        && isText(data.unitLabel, 120)
        && isText(data.visitorName, 120)
        && areSearchTokens(data.searchTokens)
        && (!('companions' in data) || isCount(data.companions) && data.companions <= 20)
        && (!('note' in data) || isText(data.note, 1000))
        && (!('passId' in data) || isDocumentId(data.passId))
        && (!('passType' in data) || data.passType in ['single', 'temporary', 'permanent'])
        && (!('photoKey' in data) || isOwnPhotoKey(data.photoKey))
        && (!('plate' in data) || data.plate.matches('.{2,10}'))
        && (!('unitId' in data) || isDocumentId(data.unitId))
        && (!('verifiedOffline' in data) || data.verifiedOffline is bool);
    }

    function isOpenIncident(data) {
      return data.keys().hasOnly([
          'category', 'createdAt', 'description', 'id', 'lat', 'lng', 'locationText', 'photoKeys',
          'receivedAt', 'reportedBy', 'reportedByName', 'severity', 'siteId', 'status',
          'statusHistory', 'title', 'updatedAt'
        ])
        && data.status == 'open'
        && data.statusHistory == []
        && data.category in ['intrusion', 'damage', 'disturbance', 'medical', 'other']
        && data.severity in ['low', 'medium', 'high']
        && data.createdAt is timestamp
        && data.updatedAt is timestamp
        && data.title != ''
        && isText(data.title, 120)
        && isText(data.description, 5000)
        && isText(data.reportedByName, 120)
        && areOwnPhotoKeys(data.photoKeys)
        && hasValidLocation(data)
        && (!('locationText' in data) || isText(data.locationText, 120));
    }

    function isSentPanicAlert(data) {
      return data.keys().hasOnly([
          'createdAt', 'guardId', 'guardName', 'id', 'lat', 'lng', 'receivedAt', 'siteId', 'state'
        ])
        && data.state == 'sent'
        && data.createdAt is timestamp
        && isText(data.guardName, 120)
        && hasValidLocation(data);
    }

    function areShiftFigures(figures) {
      return figures.keys().hasOnly([
          'denialCount', 'entryCount', 'exitCount', 'insideCount', 'openIncidentCount',
          'pendingCount'
        ])
        && isCount(figures.denialCount)
        && isCount(figures.entryCount)
        && isCount(figures.exitCount)
        && isCount(figures.insideCount)
        && isCount(figures.openIncidentCount)
        && isCount(figures.pendingCount);
    }

    function isUnreadHandoverNote(data) {
      return data.keys().hasOnly([
          'createdAt', 'figures', 'guardId', 'guardName', 'id', 'note', 'readBy', 'receivedAt',
          'siteId'
        ])
        && data.readBy == []
        && data.createdAt is timestamp
        && isText(data.guardName, 120)
        && isText(data.note, 1000)
        && areShiftFigures(data.figures);
    }

    // Collections

    match /accessEvents/{eventId} {
      allow read: if canReadSite(resource.data.siteId);
      allow get: if canReadBack('guardId');
      allow create: if canCreateRecord(eventId, 'guardId')
        && isDeniedEvent(request.resource.data)
        && wasMadeInSession(request.resource.data.at);
    }

    match /approvalRequests/{requestId} {
      allow read: if canReadSite(resource.data.siteId);
    }

    match /handoverNotes/{noteId} {
      allow read: if canReadSite(resource.data.siteId);
      allow get: if canReadBack('guardId');
      allow create: if canCreateRecord(noteId, 'guardId')
        && isUnreadHandoverNote(request.resource.data)
        && wasMadeInSession(request.resource.data.createdAt);
    }

    match /incidents/{incidentId} {
      allow read: if canReadSite(resource.data.siteId);
      allow get: if canReadBack('reportedBy');
      allow create: if canCreateRecord(incidentId, 'reportedBy')
        && isOpenIncident(request.resource.data)
        && wasMadeInSession(request.resource.data.createdAt);
    }

    // Unlike the other records, an alert may be raised after the session has expired.
    match /panicAlerts/{alertId} {
      allow read: if canReadSite(resource.data.siteId);
      allow get: if canReadBack('guardId');
      allow create: if canCreateRecord(alertId, 'guardId')
        && isSentPanicAlert(request.resource.data);
    }

    match /passCodes/{codeHash} {
      allow read, write: if false;
    }

    match /passes/{passId} {
      allow read: if canReadSite(resource.data.siteId);
    }

    match /sites/{siteId} {
      allow get: if canReadSite(siteId);
    }

    match /supervisorAlerts/{alertId} {
      allow read: if canReadSite(resource.data.siteId) && hasSupervisorRights();
    }

    match /triggerLeases/{leaseId} {
      allow read, write: if false;
    }

    match /units/{unitId} {
      allow read: if canReadSite(resource.data.siteId);
    }

    match /users/{userId} {
      function isOwnStaffDocument() {
        return userId == request.auth.uid && hasStaffRole();
      }

      function canSetPushToken(pushToken) {
        return isStaff() && isText(pushToken, 4096);
      }

      // A disabled or moved account reads its document so that the app can report why access ended.
      allow get: if isOwnStaffDocument() && isSessionActive();

      // Removal needs no active session: sign-out must stop pushes to a shared phone after expiry.
      allow update: if isOwnStaffDocument()
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['pushToken'])
        && (!('pushToken' in request.resource.data)
          || canSetPushToken(request.resource.data.pushToken));
    }

    match /visits/{visitId} {
      allow read: if canReadSite(resource.data.siteId);
    }

    match /watchlistEntries/{entryId} {
      allow read: if canReadSite(resource.data.siteId);
    }
  }
}
