// Directories inside the documents directory. The Android backup rules name the first two.
export const EVIDENCE_DIRECTORY_NAME = 'evidence';
export const SNAPSHOT_DIRECTORY_NAME = 'snapshot';
export const RECOVERY_DIRECTORY_NAME = 'recovery';
