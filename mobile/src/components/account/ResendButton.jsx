import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../state/runtime.js';
import { Button } from '../ui/Button.jsx';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from when it is mounted. It reads the clock, since timers pause in the mail app. */
export function ResendButton(buttonProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const startedAt = clock.now();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((clock.now() - startedAt) / 1000);
      setSeconds(Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds));
    }, 1000);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <Button
      variant="plain"
      isCompact
      label={seconds > 0 ? t('account.code.resendIn', { seconds }) : t('account.code.resend')}
      disabled={seconds > 0}
      {...buttonProps}
    />
  );
}
