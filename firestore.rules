rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    match /camps/{campId} {
      allow get: if request.auth != null;
      allow list: if request.auth != null && request.query.limit <= 30;
    }
  }
}
