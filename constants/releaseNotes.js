// Releases, newest first. The text of each is in locales/<language>/releases.json under notesKey.

export const RELEASES = [{ version: '1.0.0', date: '2027-01-10', notesKey: 'firstRelease' }];
