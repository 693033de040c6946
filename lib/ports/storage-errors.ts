export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`The user database has format version ${storedVersion}; this build supports up to ${supportedVersion}.`);
    this.name = 'NewerDatabaseError';
  }
}
