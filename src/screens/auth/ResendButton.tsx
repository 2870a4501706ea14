import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {Button, ErrorNotice, showToast} from '../../components';
import {useLanguage} from '../../i18n/useLanguage';
import {useIsOnline} from '../../store/hooks';

/** A new code invalidates the last one, which may still be on its way. */
const resendDelayMs = 30_000;

/** Counts against the clock, because timers pause while the user is in their mail app. */
function useCountdown(durationMs: number) {
  const [endsAt, setEndsAt] = useState(() => Date.now() + durationMs);
  const [remainingMs, setRemainingMs] = useState(durationMs);
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const interval = setInterval(
      () => setRemainingMs(endsAt - Date.now()),
      1000,
    );
    return () => clearInterval(interval);
  }, [endsAt, isRunning]);

  function restart() {
    setEndsAt(Date.now() + durationMs);
    setRemainingMs(durationMs);
  }
  return {seconds: Math.max(Math.ceil(remainingMs / 1000), 0), restart};
}

export function ResendButton({email, onSent}: {email: string; onSent(): void}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const {seconds, restart} = useCountdown(resendDelayMs);
  const [requestCode, {isLoading, error}] = api.useRequestCodeMutation();

  async function resendCode() {
    const result = await requestCode({codeRequestInput: {email, language}});
    if (!result.error) {
      restart();
      onSent();
      showToast(t('auth.codeResent'));
    }
  }

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        compact
        variant="text"
        label={seconds ? t('auth.resendIn', {seconds}) : t('auth.resend')}
        disabled={seconds > 0 || !isOnline}
        loading={isLoading}
        onPress={resendCode}
      />
    </>
  );
}
