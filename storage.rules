rules_version = '2';

// Phones reach photos only through the signed URLs that the functions issue, which bypass these rules.
service firebase.storage {
  match /b/{bucket}/o {
    match /{objectPath=**} {
      allow read, write: if false;
    }
  }
}
