rules_version = '2';

// There are no accounts, so no client can prove that it owns a document. Every read and write goes
// through the functions, whose Admin SDK is not bound by these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
