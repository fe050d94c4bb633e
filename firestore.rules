rules_version = '2';

// Whatever no rule allows is denied: every delete, the users/{uid} document itself, and aiUsage.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    match /syncState/{uid} {
      function isSyncState(revision, minFormatVersion) {
        let state = request.resource.data;
        return state.keys().hasOnly(['revision', 'formatVersion'])
          && state.revision is int && state.revision == revision
          && state.formatVersion is int && state.formatVersion >= minFormatVersion;
      }

      allow get: if isOwner(uid);
      allow create: if isOwner(uid) && isSyncState(1, 1);
      // Only the deleteAccount function writes `deleted`.
      allow update: if isOwner(uid) && !('deleted' in resource.data)
        && isSyncState(resource.data.revision + 1, resource.data.formatVersion);
    }

    match /users/{uid} {
      // True if this batch raises the user's revision to `revision`. Every write of a batch reads the same document,
      // and cached reads do not count towards the limit of 20 a batch.
      function isBatchRevision(revision) {
        let statePath = /databases/$(database)/documents/syncState/$(uid);
        return getAfter(statePath).data.revision == revision
          && (revision == 1 ? !exists(statePath) : get(statePath).data.revision == revision - 1);
      }

      // Values are validated by the schemas in packages/core, because one rejected record would block every later push.
      function isRecordWrite(id, fields) {
        let record = request.resource.data;
        return isOwner(uid)
          && record.id == id
          && record.ownerId == uid
          && record.updatedAt is int
          && record.deleted is bool
          && record.keys().hasOnly(
            ['id', 'ownerId', 'updatedAt', 'deleted', 'revision'].concat(record.deleted ? ['fillIds'] : fields))
          && isBatchRevision(record.revision);
      }

      match /{collection}/{id} {
        allow read: if isOwner(uid);
      }
      match /settings/{id} {
        allow create, update: if isRecordWrite(id, [
          'defaultAllocPct', 'reminderTime', 'reminderEnabled', 'brokerPlan', 'waterTarget', 'stepsTarget',
          'stockLotSizes', 'columnMappings'
        ]);
      }
      match /disciplineRules/{id} {
        allow create, update: if isRecordWrite(id, ['dailyTradeLimit', 'revengeWindowMin', 'dailyLossLimit']);
      }
      match /trades/{id} {
        allow create, update: if isRecordWrite(id, [
          'underlying', 'instrumentType', 'optionType', 'strike', 'expiry', 'side', 'qty', 'entryPrice', 'exitPrice',
          'entryAt', 'exitAt', 'stopLoss', 'charges', 'pnl', 'status', 'tags', 'notes', 'fills', 'createdAt',
          'spreadId', 'allocations', 'broker', 'chargesSource', 'chargeBreakdown'
        ]);
      }
      match /flagAcknowledgements/{id} {
        allow create, update: if isRecordWrite(id, []);
      }
      match /goals/{id} {
        allow create, update: if isRecordWrite(id, [
          'type', 'name', 'target', 'targetDate', 'allocPct', 'status', 'createdAt'
        ]);
      }
      match /goalContributions/{id} {
        allow create, update: if isRecordWrite(id, ['goalId', 'tradeId', 'amount', 'at', 'source']);
      }
      match /expenseCategories/{id} {
        allow create, update: if isRecordWrite(id, ['name', 'icon']);
      }
      match /expenses/{id} {
        allow create, update: if isRecordWrite(id, ['categoryId', 'amount', 'date', 'note', 'recurring', 'seriesId']);
      }
      match /assets/{id} {
        allow create, update: if isRecordWrite(id, ['class', 'name', 'value', 'asOf']);
      }
      match /loans/{id} {
        allow create, update: if isRecordWrite(id, ['name', 'value', 'asOf']);
      }
      match /netWorthSnapshots/{id} {
        allow create, update: if isRecordWrite(id, ['date', 'total']);
      }
      match /healthEntries/{id} {
        allow create, update: if isRecordWrite(id, ['date', 'metric', 'value']);
      }
      match /gymSessions/{id} {
        allow create, update: if isRecordWrite(id, ['date', 'workout', 'minutes', 'notes']);
      }
      match /briefings/{id} {
        allow create, update: if isRecordWrite(id, ['date', 'summary', 'strengths', 'leaks', 'tips', 'source']);
      }
    }
  }
}
