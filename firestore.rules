rules_version = '2';

// Whatever no rule allows is denied, including all client access to the search index.
// Field names and limits mirror domain/src/userDocuments.ts.
service cloud.firestore {
  match /databases/{database}/documents {

    // Ownership

    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // A client reads a document before creating it, and may replay a delete.
    function isMissingOrOwned() {
      return isSignedIn() && (resource == null || isCaller(resource.data.user_id));
    }

    function getDocumentPath(collectionId, documentId) {
      return /databases/$(database)/documents/$(collectionId)/$(documentId);
    }

    function isOwnedAfterWrite(collectionId, documentId) {
      return isCaller(getAfter(getDocumentPath(collectionId, documentId)).data.user_id);
    }

    // An ID token stays valid for up to an hour after deleteAccount removes its user.
    function isWrittenByActiveOwner() {
      return isCaller(request.resource.data.user_id)
        && !exists(getDocumentPath('deleted_users', request.auth.uid));
    }

    function canCreate(allowedFields) {
      return isWrittenByActiveOwner() && request.resource.data.keys().hasOnly(allowedFields);
    }

    // Every field outside mutableFields keeps its value, including one that only the server
    // writes, such as a role or a paid entitlement.
    function canUpdate(mutableFields) {
      return isCaller(resource.data.user_id)
        && isWrittenByActiveOwner()
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(mutableFields)
        && request.resource.data.updated_at >= resource.data.updated_at;
    }

    // Values. Reading an absent field is an error, so a validated field is also required.

    function isNumberInRange(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    // zod limits text in code points, whereas size() counts an emoji as two UTF-16 code units.
    function countCodePoints(text) {
      return text.replace('(?s).', 'x').size();
    }

    function isText(value, minLength, maxLength) {
      return value is string && isNumberInRange(countCodePoints(value), minLength, maxLength);
    }

    function isId(value) {
      return isText(value, 1, 128);
    }

    function isCalendarDate(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isDateRange(startDate, endDate) {
      return isCalendarDate(startDate) && isCalendarDate(endDate) && startDate <= endDate;
    }

    // Collections

    match /users/{userId} {
      function isValidProfile(profile) {
        return profile.user_id == userId
          && profile.zip is string && profile.zip.matches('[0-9]{5}')
          && isNumberInRange(profile.lat, -90, 90)
          && isNumberInRange(profile.lng, -180, 180)
          && isDateRange(profile.summer_start, profile.summer_end)
          && profile.child_ids is list && profile.child_ids.size() <= 10
          && profile.child_ids.toSet().size() == profile.child_ids.size()
          && profile.created_at is timestamp
          && profile.updated_at is timestamp;
      }

      function isValidEmailChange(previousEmail) {
        return request.resource.data.email
          in [previousEmail, request.auth.token.get('email', null)];
      }

      // At most one id enters or leaves child_ids, in the write that creates or deletes that
      // child. An id that leaves moves to deleted_child_ids and never returns.
      function isValidChildIdsChange(previousIds, previousDeletedIds) {
        let profile = request.resource.data;
        let addedIds = profile.child_ids.removeAll(previousIds);
        let removedIds = previousIds.removeAll(profile.child_ids);
        return addedIds.size() + removedIds.size() <= 1
          && profile.deleted_child_ids == previousDeletedIds.concat(removedIds)
          && !addedIds.hasAny(previousDeletedIds)
          && (addedIds.size() == 0 || isOwnedAfterWrite('children', addedIds[0]))
          && (removedIds.size() == 0 || !existsAfter(getDocumentPath('children', removedIds[0])));
      }

      allow get: if isCaller(userId);
      allow create: if canCreate([
          'user_id', 'email', 'zip', 'lat', 'lng', 'summer_start', 'summer_end',
          'child_ids', 'deleted_child_ids', 'created_at', 'updated_at'
        ])
        && isValidProfile(request.resource.data)
        && isValidEmailChange(null)
        && isValidChildIdsChange([], []);
      allow update: if canUpdate([
          'email', 'zip', 'lat', 'lng', 'summer_start', 'summer_end',
          'child_ids', 'deleted_child_ids', 'updated_at'
        ])
        && isValidProfile(request.resource.data)
        && isValidEmailChange(resource.data.email)
        && isValidChildIdsChange(resource.data.child_ids, resource.data.deleted_child_ids);
    }

    match /children/{childId} {
      // The exact birth year limits depend on the device's date, so domain/ checks them.
      function isValidChild(child) {
        return isId(childId)
          && isText(child.first_name, 1, 30) && child.first_name.matches('[^0-9]+')
          && child.birth_year is int && isNumberInRange(child.birth_year, 1990, 2100)
          && child.created_at is timestamp
          && child.updated_at is timestamp;
      }

      // Rules cannot count documents, so the profile's child_ids enforces the limit of 10.
      function isInProfileAfterWrite() {
        return childId in getAfter(getDocumentPath('users', request.auth.uid)).data.child_ids;
      }

      allow get: if isMissingOrOwned();
      allow list: if isCaller(resource.data.user_id);
      allow create: if canCreate(['user_id', 'first_name', 'birth_year', 'created_at', 'updated_at'])
        && isValidChild(request.resource.data)
        && isInProfileAfterWrite();
      allow update: if canUpdate(['first_name', 'birth_year', 'updated_at'])
        && isValidChild(request.resource.data);
      allow delete: if isMissingOrOwned() && (resource == null || !isInProfileAfterWrite());
    }

    match /saves/{saveId} {
      function isValidSave(save) {
        return isId(save.camp_id)
          && saveId == save.user_id + '_' + save.camp_id
          && isText(save.camp_name, 1, 200)
          && save.saved_at is timestamp
          && save.updated_at is timestamp;
      }

      // Without this, "missing" against "denied" would reveal which camps another user saved.
      // A uid that Firebase Auth generates contains no underscore.
      function isKeyedByCaller() {
        return isCaller(saveId.split('_')[0]);
      }

      allow get, delete: if isKeyedByCaller() && isMissingOrOwned();
      allow list: if isCaller(resource.data.user_id);
      allow create: if canCreate(['user_id', 'camp_id', 'camp_name', 'saved_at', 'updated_at'])
        && isValidSave(request.resource.data);
      allow update: if canUpdate(['camp_name', 'saved_at', 'updated_at'])
        && isValidSave(request.resource.data);
    }

    match /assignments/{assignmentId} {
      function isValidAssignment(assignment) {
        return isId(assignmentId)
          && isId(assignment.child_id)
          && isId(assignment.camp_id)
          && isId(assignment.session_id)
          && isText(assignment.camp_name, 1, 200)
          && isDateRange(assignment.start_date, assignment.end_date)
          && assignment.created_at is timestamp
          && assignment.updated_at is timestamp;
      }

      function hasOwnedChildAndSave(assignment) {
        return isOwnedAfterWrite('children', assignment.child_id)
          && isOwnedAfterWrite('saves', assignment.user_id + '_' + assignment.camp_id);
      }

      // A delete reads no other document: the rules of one batch may read at most 20.
      allow get, delete: if isMissingOrOwned();
      allow list: if isCaller(resource.data.user_id);
      allow create: if canCreate([
          'user_id', 'child_id', 'camp_id', 'session_id',
          'camp_name', 'start_date', 'end_date', 'created_at', 'updated_at'
        ])
        && isValidAssignment(request.resource.data)
        && hasOwnedChildAndSave(request.resource.data);
      allow update: if canUpdate(['camp_name', 'start_date', 'end_date', 'updated_at'])
        && isValidAssignment(request.resource.data);
    }

    match /feedback/{feedbackId} {
      // A camp suggestion requires camp_name; the other kinds require message.
      function isValidFeedback(feedback) {
        let isSuggestion = feedback.kind == 'camp_suggestion';
        return isId(feedbackId)
          && feedback.kind in ['feedback', 'idea', 'camp_suggestion']
          && isText(feedback.message, isSuggestion ? 0 : 1, 2000)
          && isText(feedback.get('camp_name', ''), isSuggestion ? 1 : 0, 200)
          && isText(feedback.get('camp_town', ''), 0, 100)
          && (!('camp_id' in feedback) || isId(feedback.camp_id))
          && feedback.created_at is timestamp;
      }

      allow create: if canCreate([
          'user_id', 'kind', 'message', 'camp_id', 'camp_name', 'camp_town', 'created_at'
        ])
        && isValidFeedback(request.resource.data);
      // A client that missed the acknowledgement replays the same write.
      allow update: if isWrittenByActiveOwner() && request.resource.data == resource.data;
    }

    match /camps/{campId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && request.query.limit <= 30;
    }

    match /deleted_users/{userId} {
      allow get: if isCaller(userId);
    }
  }
}
