/** The icon and theme colour of each state of getBackupState and getRecordState. */
export const STATE_APPEARANCE = {
  local: { icon: 'phone-portrait-outline', tone: 'textSecondary' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  pendingUpload: { icon: 'cloud-upload-outline', tone: 'textSecondary' },
  pendingDelete: { icon: 'trash-outline', tone: 'textSecondary' },
  offline: { icon: 'cloud-offline-outline', tone: 'textSecondary' },
  signedOut: { icon: 'pause-circle-outline', tone: 'warning' },
  conflict: { icon: 'git-compare-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  refused: { icon: 'alert-circle-outline', tone: 'danger' },
};
