import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useIsForeground } from '../queries.js';
import { useRuntime } from '../runtime.js';
import { updateSessionUser, useIsPro, useUser } from '../session.js';

export const DEFAULT_ICON = 'default';

/** Returns the icon in effect. The account keeps its choice while it is not Pro. */
export function useIconChoice() {
  const user = useUser();
  return useIsPro() ? user.iconChoice : DEFAULT_ICON;
}

export function useChooseIcon() {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (iconChoice) => runtime.api.updateCurrentUser({ body: { iconChoice } }),
    onSuccess: (user) => updateSessionUser(runtime, user),
  });
}

async function applyIcon({ i18n, services }, iconChoice) {
  const isApplied = await services.appIcon.applyIcon(iconChoice);
  if (!isApplied) services.toast.show({ message: i18n.t('pro.icon.afterRelaunch') });
}

/**
 * Keeps the home screen's icon equal to the one in effect. It waits for the foreground, as iOS
 * requires, and while `isUserRefreshing`, so that a renewal does not change the icon twice.
 */
export function useAppIconSync(isUserRefreshing) {
  const runtime = useRuntime();
  const iconChoice = useIconChoice();
  const isForeground = useIsForeground();
  const requestedChoiceRef = useRef(null);

  useEffect(() => {
    if (!isForeground || isUserRefreshing || iconChoice === requestedChoiceRef.current) return;
    requestedChoiceRef.current = iconChoice;
    applyIcon(runtime, iconChoice).catch(runtime.showError);
  }, [runtime, iconChoice, isForeground, isUserRefreshing]);
}
