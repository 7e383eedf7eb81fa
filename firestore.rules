rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    function getDocumentData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // The claim alone would stay valid for an hour after a dismissal or demotion.
    function hasRole(roles) {
      return request.auth != null
        && request.auth.token.get('role', null) in roles
        && getDocumentData('users', request.auth.uid).active == true
        && getDocumentData('users', request.auth.uid).role == request.auth.token.role;
    }

    function isStaff() {
      return hasRole(['sales', 'warehouse', 'manager', 'admin']);
    }

    function isSalesOrManager() {
      return hasRole(['sales', 'manager', 'admin']);
    }

    function isManager() {
      return hasRole(['manager', 'admin']);
    }

    // Lengths repeat MAX_TEXT_LENGTHS in functions/domain/limits.js.
    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength && value.trim().size() > 0;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function hasWriteMetadata(data) {
      return data.updatedAt == request.time && isText(data.lastOperationId, 128);
    }

    function isCreationByOwner(fields) {
      let data = request.resource.data;
      let metadataFields = ['ownerId', 'version', 'contentVersion', 'updatedAt', 'isDeleted', 'lastOperationId'];
      return isSalesOrManager()
        && data.keys().toSet() == fields.concat(metadataFields).toSet()
        && data.ownerId == request.auth.uid
        && data.version == 1
        && data.contentVersion == 1
        && data.isDeleted == false
        && hasWriteMetadata(data);
    }

    function isUpdateByOwner(editableFields) {
      let data = request.resource.data;
      let changedFields = data.diff(resource.data).affectedKeys();
      return isSalesOrManager()
        && resource.data.ownerId == request.auth.uid
        && resource.data.isDeleted == false
        && changedFields.hasOnly(editableFields.concat(['version', 'contentVersion', 'updatedAt', 'lastOperationId']))
        && data.version == resource.data.version + 1
        && data.contentVersion == resource.data.contentVersion + (changedFields.hasAny(editableFields) ? 1 : 0)
        && data.isDeleted is bool
        && hasWriteMetadata(data);
    }

    // Documents that their owner writes directly.

    match /partners/{partnerId} {
      function isValidPartner(data) {
        return data.type in ['customer', 'supplier']
          && isText(data.name, 120)
          && data.country is string && data.country.matches('[A-Z]{2}')
          && isOptionalText(data.paymentTerms, 120);
      }

      allow read: if isStaff();
      allow create: if isCreationByOwner(['type', 'name', 'country', 'paymentTerms', 'createdBy'])
        && request.resource.data.createdBy == request.auth.uid
        && isValidPartner(request.resource.data);
      allow update: if isUpdateByOwner(['type', 'name', 'country', 'paymentTerms'])
        && isValidPartner(request.resource.data);
    }

    match /contacts/{contactId} {
      allow read: if isStaff();
    }

    match /marketEntities/{marketEntityId} {
      allow read: if isSalesOrManager();
    }

    match /priceObservations/{priceObservationId} {
      allow read: if isSalesOrManager();
    }

    match /visitPlans/{visitId} {
      // The transaction that creates a visit first gets the missing document.
      allow get: if isSalesOrManager() && resource == null;
      allow read: if isManager()
        || (hasRole(['sales']) && resource.data.ownerId == request.auth.uid);
    }

    // Documents that only the server writes. Collections without a match are closed to clients.

    match /appConfig/{configId} {
      allow get: if configId == 'version';
      allow read: if isStaff();
    }

    match /users/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
      allow read: if isStaff();
    }

    match /decisionPoints/{decisionPointId} {
      allow read: if (isStaff() && resource.data.audience in ['all', request.auth.uid])
        || (isManager() && resource.data.audience == 'managers');
    }

    match /{collection}/{documentId} {
      allow read: if collection in ['stockItems', 'stockMovements', 'deliveryRequests', 'challans', 'exports', 'qcRecords']
        && isStaff();
    }
  }
}
