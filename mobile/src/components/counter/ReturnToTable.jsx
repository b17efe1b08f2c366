import { router, useFocusEffect } from 'expo-router';

export function returnToTable() {
  router.dismissTo('/table');
}

/** Stands for a screen whose game no longer exists, and leaves it once it is in front. */
export function ReturnToTable() {
  useFocusEffect(returnToTable);
  return null;
}
