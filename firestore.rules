rules_version = '2';

// Whatever is not allowed here is refused. The server is not bound by these rules, so a collection with
// no write rule is written only by functions, and one with no rule at all is also read only by them.
service cloud.firestore {
  match /databases/{database}/documents {
    function signedIn() { return request.auth != null; }
    function isMe(id) { return signedIn() && request.auth.uid == id; }
    function includesMe(ids) { return signedIn() && request.auth.uid in ids; }
    function missing() { return signedIn() && resource == null; }
    function manages() { return isMe(resource.data.managerId); }
    function owns() { return isMe(resource.data.ownerId); }

    function lease(id) { return get(/databases/$(database)/documents/leases/$(id)).data; }
    function property(id) { return get(/databases/$(database)/documents/properties/$(id)).data; }
    function onLease(id) { return isMe(lease(id).managerId) || includesMe(lease(id).memberIds); }
    function sharedOnLease() { return manages() || onLease(resource.data.leaseId); }

    function incoming() { return request.resource.data; }
    function hasExactly(fields) { return incoming().keys().hasOnly(fields) && incoming().keys().hasAll(fields); }
    function changesOnly(fields) { return incoming().diff(resource.data).affectedKeys().hasOnly(fields); }
    function text(value, most) { return value is string && value.size() <= most; }
    function filled(value, most) { return text(value, most) && value.trim().size() > 0; }
    function anId(value) { return value.matches('[\\w-]{1,200}'); }
    function madeOnDevice(id) { return incoming().id == id && id.matches('[a-zA-Z0-9][\\w-]{7,63}'); }

    // Accounts
    match /users/{id} {
      function topics(muted) {
        return muted is list && muted.size() <= 5
          && muted.hasOnly(['messages', 'maintenance', 'signing', 'payments', 'reminders']);
      }
      allow get: if isMe(id);
      allow update: if isMe(id)
        && changesOnly(['name', 'phone', 'country', 'aiConsent', 'mutedEmail', 'mutedPush'])
        && filled(incoming().name, 120) && text(incoming().phone, 40)
        && incoming().country.matches('[A-Z]{2}') && incoming().aiConsent is bool
        && topics(incoming().mutedEmail) && topics(incoming().mutedPush);
    }
    match /plans/{id} { allow get: if isMe(id); }
    match /notifications/{id} {
      allow read: if isMe(resource.data.userId);
      allow update: if isMe(resource.data.userId) && changesOnly(['read']) && incoming().read is bool;
    }

    // Properties and people
    match /lessors/{id} { allow read: if manages(); }
    match /properties/{id} { allow read: if owns(); }
    match /units/{id} { allow read: if owns(); }
    match /tenants/{id} {
      allow read: if manages();
      allow update: if manages() && changesOnly(['name', 'email', 'phone', 'sortName', 'searchTerms'])
        && filled(incoming().name, 120) && text(incoming().sortName, 400) && text(incoming().phone, 40)
        && text(incoming().email, 254) && incoming().email.matches('|[^A-Z@\\s,;<>]+@[a-z0-9.-]+[.][a-z0-9-]{2,}')
        && (resource.data.userId == null || incoming().email == resource.data.email)
        && incoming().searchTerms is list && incoming().searchTerms.size() <= 300
        && incoming().searchTerms.join('').size() <= 9000;
    }

    // Leases and signing
    match /leases/{id} { allow read: if manages() || includesMe(resource.data.memberIds); }
    match /leaseVersions/{id} {
      allow read: if manages();
      allow get: if onLease(resource.data.leaseId) && lease(resource.data.leaseId).signedVersionId == id;
    }
    match /draftings/{id} { allow read: if manages(); }
    match /reminders/{id} { allow read: if manages(); }
    match /templates/{id} {
      allow read, delete: if owns();
      allow create: if madeOnDevice(id) && isMe(incoming().ownerId)
        && hasExactly(['id', 'ownerId', 'name', 'assetType', 'body', 'edits', 'answers', 'termMonths', 'createdAt'])
        && filled(incoming().name, 120) && text(incoming().body, 60000) && text(incoming().createdAt, 24)
        && incoming().assetType in ['home', 'apartment', 'condo', 'office', 'retail', 'vehicle', 'boat', 'aircraft', 'equipment', 'other']
        && incoming().edits.keys().hasOnly(['changed', 'removed'])
        && incoming().edits.changed is list && incoming().edits.changed.size() <= 200
        && incoming().edits.removed is list && incoming().edits.removed.size() <= 200
        && incoming().answers['values'] is map && incoming().answers['values'].size() <= 300
        && (incoming().termMonths == null || incoming().termMonths is int);
      allow update: if owns() && changesOnly(['name']) && filled(incoming().name, 120);
    }
    match /reviews/{id} { allow read: if manages(); }
    match /reviewTexts/{id} { allow get: if manages(); }
    match /signatureRequests/{id} { allow read: if manages(); }
    match /signers/{id} { allow read: if manages(); }
    match /auditEvents/{id} { allow read: if manages(); }

    // Applications
    match /applicationLinks/{id} { allow read: if manages(); }
    match /applications/{id} { allow read: if manages(); }
    match /screeningRecords/{id} { allow read: if manages(); }

    // Rent
    match /ledgers/{leaseId} { allow get: if onLease(leaseId); }
    match /charges/{id} { allow read: if sharedOnLease(); }
    match /payments/{id} { allow read: if sharedOnLease(); }
    match /adjustments/{id} { allow read: if sharedOnLease(); }
    match /incomeTotals/{id} { allow read: if manages(); }
    match /monthlyIncome/{id} { allow read: if manages(); }
    match /payoutAccounts/{id} { allow read: if manages(); }
    match /paymentAttempts/{id} { allow get: if isMe(resource.data.payerId); }
    match /autopays/{id} { allow read: if manages() || isMe(resource.data.payerId); }

    // Messages and maintenance
    function addsToTenancy(id) {
      let tenancy = lease(incoming().leaseId);
      return madeOnDevice(id) && anId(incoming().leaseId) && onLease(incoming().leaseId)
        && incoming().managerId == tenancy.managerId && tenancy.status in ['signed', 'active', 'ended']
        // `stoppedOn` is set when the manager deletes their account.
        && tenancy.get(['billing', 'stoppedOn'], null) == null;
    }
    function ownPhoto(key) { return key.matches('[\\w-]{1,128}/[\\w-]{1,128}[.]jpg') && isMe(key.split('/')[0]); }

    match /messages/{id} {
      // A device that never heard back looks for its own message before sending it again.
      allow get: if missing() || isMe(resource.data.senderId);
      allow read: if onLease(resource.data.leaseId);
      allow create: if addsToTenancy(id)
        && hasExactly(['id', 'managerId', 'leaseId', 'senderId', 'body', 'imageKey', 'sentAt', 'readAt'])
        && isMe(incoming().senderId) && incoming().sentAt == request.time && incoming().readAt == null
        && text(incoming().body, 4000)
        && (incoming().imageKey == null ? filled(incoming().body, 4000) : ownPhoto(incoming().imageKey));
    }
    match /readMarkers/{id} {
      allow create, update: if anId(incoming().leaseId) && onLease(incoming().leaseId)
        && hasExactly(['id', 'leaseId', 'userId', 'readUpTo']) && isMe(incoming().userId)
        && incoming().id == id && id == incoming().leaseId + '_' + incoming().userId
        && text(incoming().readUpTo, 24);
    }
    match /threads/{leaseId} {
      allow get: if onLease(leaseId);
      allow list: if includesMe(resource.data.participantIds) || includesMe(resource.data.unreadBy);
    }
    match /maintenanceRequests/{id} {
      function ownPhotoAt(place) { return incoming().photoKeys.size() <= place || ownPhoto(incoming().photoKeys[place]); }
      allow get: if missing() || isMe(resource.data.requesterId);
      allow read: if sharedOnLease();
      allow create: if addsToTenancy(id)
        && hasExactly(['id', 'managerId', 'leaseId', 'requesterId', 'leaseTitle', 'title', 'description',
          'category', 'urgency', 'photoKeys', 'status', 'contractor', 'updates', 'rank', 'createdAt'])
        && isMe(incoming().requesterId) && incoming().createdAt == request.time
        && incoming().status == 'open' && incoming().updates == []
        && incoming().contractor == {'name': '', 'phone': ''}
        && filled(incoming().title, 120) && text(incoming().description, 4000)
        && text(incoming().leaseTitle, 200) && text(incoming().rank, 26)
        && incoming().photoKeys is list && incoming().photoKeys.size() <= 6
        && ownPhotoAt(0) && ownPhotoAt(1) && ownPhotoAt(2) && ownPhotoAt(3) && ownPhotoAt(4) && ownPhotoAt(5)
        && incoming().urgency in ['low', 'normal', 'emergency']
        && incoming().category in ['plumbing', 'electrical', 'climate', 'appliance', 'access', 'structure',
          'pests', 'grounds', 'signage', 'engine', 'tires', 'bodywork', 'interior', 'hull', 'rigging',
          'instruments', 'airframe', 'breakdown', 'damage', 'service', 'safety', 'other'];
    }

    // Expenses and saved calculations
    function myProperty(id) { return anId(id) && isMe(property(id).ownerId); }
    match /expenses/{id} {
      function minorUnits(currency) {
        return currency in ['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'] ? 1000 : 100;
      }
      function sound() {
        return hasExactly(['id', 'ownerId', 'propertyId', 'lessorId', 'currency', 'date', 'category', 'amount',
            'note', 'receiptKey'])
          && madeOnDevice(id) && isMe(incoming().ownerId) && text(incoming().note, 500)
          && incoming().date.matches('(19|20|21)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])')
          && incoming().amount is int && incoming().amount > 0
          && incoming().amount <= 1000000 * minorUnits(incoming().currency)
          && (incoming().receiptKey == null || ownPhoto(incoming().receiptKey))
          && incoming().category in ['advertising', 'travel', 'cleaning', 'commissions', 'insurance',
            'professional', 'management', 'mortgage_interest', 'other_interest', 'repairs', 'supplies',
            'taxes', 'utilities', 'dues', 'other', 'improvements'];
      }
      function followsProperty() {
        return myProperty(incoming().propertyId)
          && incoming().lessorId == property(incoming().propertyId).lessorId
          && incoming().currency == property(incoming().propertyId).currency;
      }
      allow read, delete: if owns();
      allow create: if sound() && followsProperty();
      allow update: if owns() && sound()
        && (changesOnly(['date', 'category', 'amount', 'note', 'receiptKey']) || followsProperty());
    }
    match /calcResults/{id} {
      function inputAt(place) {
        let values = incoming().inputs.values();
        return values.size() <= place || values[place] is number || text(values[place], 10);
      }
      allow read, delete: if owns();
      allow create, update: if (missing() || owns()) && madeOnDevice(id) && isMe(incoming().ownerId)
        && hasExactly(['id', 'ownerId', 'propertyId', 'kind', 'currency', 'inputs', 'output', 'createdAt'])
        && (incoming().propertyId == null || myProperty(incoming().propertyId))
        && incoming().kind in ['affordability', 'roi', 'proration', 'late-fee', 'renewal']
        && incoming().currency.matches('[A-Z]{3}') && incoming().createdAt == request.time
        && incoming().output.keys().hasOnly(['value']) && incoming().output.value is number
        && incoming().inputs.size() <= 6
        && incoming().inputs.keys().hasOnly(['rent', 'income', 'annualRent', 'annualExpenses', 'purchasePrice',
          'from', 'to', 'dueDate', 'graceDays', 'lateFeeType', 'flatFee', 'feePercent', 'lateFeeCap',
          'increasePercent'])
        && inputAt(0) && inputAt(1) && inputAt(2) && inputAt(3) && inputAt(4) && inputAt(5);
    }
  }
}
