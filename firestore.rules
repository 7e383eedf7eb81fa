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

    // Repeats the codes of functions/domain/countries.js.
    function isCountryCode(value) {
      let codes = 'AD AE AF AG AI AL AM AO AQ AR AS AT AU AW AX AZ BA BB BD BE BF BG BH BI BJ BL BM BN '
        + 'BO BQ BR BS BT BV BW BY BZ CA CC CD CF CG CH CI CK CL CM CN CO CR CU CV CW CX CY CZ '
        + 'DE DJ DK DM DO DZ EC EE EG EH ER ES ET FI FJ FK FM FO FR GA GB GD GE GF GG GH GI GL '
        + 'GM GN GP GQ GR GS GT GU GW GY HK HM HN HR HT HU ID IE IL IM IN IO IQ IR IS IT JE JM '
        + 'JO JP KE KG KH KI KM KN KP KR KW KY KZ LA LB LC LI LK LR LS LT LU LV LY MA MC MD ME '
        + 'MF MG MH MK ML MM MN MO MP MQ MR MS MT MU MV MW MX MY MZ NA NC NE NF NG NI NL NO NP '
        + 'NR NU NZ OM PA PE PF PG PH PK PL PM PN PR PS PT PW PY QA RE RO RS RU RW SA SB SC SD '
        + 'SE SG SH SI SJ SK SL SM SN SO SR SS ST SV SX SY SZ TC TD TF TG TH TJ TK TL TM TN TO '
        + 'TR TT TV TW TZ UA UG UM US UY UZ VA VC VE VG VI VN VU WF WS XK YE YT ZA ZM ZW';
      return value in codes.split(' ');
    }

    // Raises an error, which denies the write, for a day that the month does not have.
    function parseDate(value) {
      return timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10]));
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}') && parseDate(value) is timestamp;
    }

    function isExistingDocument(collection, id) {
      return isText(id, 128) && id.matches('[A-Za-z0-9_-]+') && getDocumentData(collection, id).isDeleted == false;
    }

    function isAnyFieldChanged(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasAny(fields);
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
        // Ids with this prefix belong to the ERP link.
        && !request.resource.id.matches('erp-.*')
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
          && isCountryCode(data.country)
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
      function isValidContact(data) {
        return isText(data.name, 120)
          && (data.phone == null
            || (isText(data.phone, 30) && data.phone.matches('[+][1-9][0-9]{5,18}( ext[.] [0-9]+)?')))
          && (data.email == null
            || (isText(data.email, 254) && data.email.matches('[^@\\s]+@[^@\\s]+[.][^@\\s]+')))
          && isOptionalText(data.designation, 120)
          && isExistingDocument('partners', data.partnerId);
      }

      allow read: if isStaff();
      allow create: if isCreationByOwner(['partnerId', 'name', 'phone', 'email', 'designation'])
        && isValidContact(request.resource.data);
      allow update: if isUpdateByOwner(['name', 'phone', 'email', 'designation', 'isDeleted'])
        && isValidContact(request.resource.data);
    }

    match /marketEntities/{marketEntityId} {
      function isValidMarketEntity(data) {
        return data.kind in ['brand', 'competitor']
          && isText(data.name, 120)
          && isOptionalText(data.notes, 2000)
          && (data.partnerId == null || isExistingDocument('partners', data.partnerId));
      }

      allow read: if isSalesOrManager();
      allow create: if isCreationByOwner(['kind', 'name', 'partnerId', 'notes'])
        && isValidMarketEntity(request.resource.data);
      allow update: if isUpdateByOwner(['kind', 'name', 'partnerId', 'notes', 'isDeleted'])
        && isValidMarketEntity(request.resource.data);
    }

    match /priceObservations/{priceObservationId} {
      // The currencies and the maximum repeat functions/domain/prices.js. Rules have no time
      // zones, so observedOn is compared with the date at the largest UTC offset, 14 hours.
      function isValidPriceObservation(data) {
        return data.pricePerMetre is string && data.pricePerMetre.matches('(0|[1-9][0-9]{0,6})[.][0-9]{4}')
          && float(data.pricePerMetre) > 0 && float(data.pricePerMetre) <= 1000000
          && data.currency in 'BDT USD EUR GBP CNY INR HKD IDR JPY KRW LKR PKR THB TRY TWD VND'.split(' ')
          && isDate(data.observedOn)
          && parseDate(data.observedOn) <= request.time + duration.value(14, 'h')
          && isExistingDocument('marketEntities', data.marketEntityId);
      }

      allow read: if isSalesOrManager();
      allow create: if isCreationByOwner(['marketEntityId', 'pricePerMetre', 'currency', 'observedOn'])
        && isValidPriceObservation(request.resource.data);
      allow update: if isUpdateByOwner(['pricePerMetre', 'currency', 'observedOn', 'isDeleted'])
        && isValidPriceObservation(request.resource.data);
    }

    match /visitPlans/{visitId} {
      function isCoordinate(value, maxDegrees) {
        return value is number && value >= -maxDegrees && value <= maxDegrees;
      }

      // A past date is valid, because a visit planned offline can arrive after its date.
      function isValidVisit(data) {
        return isDate(data.date)
          && isText(data.purpose, 200)
          && isOptionalText(data.outcome, 2000)
          && ((data.plannedLat == null && data.plannedLng == null)
            || (isCoordinate(data.plannedLat, 90) && isCoordinate(data.plannedLng, 180)))
          && isExistingDocument('partners', data.partnerId);
      }

      function isNewVisit(data) {
        return data.status == 'planned'
          && [data.checkInAt, data.checkInLat, data.checkInLng, data.outcome, data.replannedVisitId].hasOnly([null]);
      }

      function isChangeAllowedInStatus(status) {
        return (status == 'planned' || !isAnyFieldChanged(['date', 'isDeleted']))
          && (status != 'done' || !isAnyFieldChanged(['partnerId', 'plannedLat', 'plannedLng']));
      }

      // The transaction that creates a visit first gets the missing document.
      allow get: if isSalesOrManager() && resource == null;
      allow read: if isManager()
        || (hasRole(['sales']) && resource.data.ownerId == request.auth.uid);
      allow create: if isCreationByOwner([
          'partnerId', 'date', 'purpose', 'plannedLat', 'plannedLng',
          'status', 'checkInAt', 'checkInLat', 'checkInLng', 'outcome', 'replannedVisitId'
        ])
        && isNewVisit(request.resource.data)
        && isValidVisit(request.resource.data);
      allow update: if isUpdateByOwner(['partnerId', 'date', 'purpose', 'plannedLat', 'plannedLng', 'outcome', 'isDeleted'])
        && isChangeAllowedInStatus(resource.data.status)
        && isValidVisit(request.resource.data);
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
