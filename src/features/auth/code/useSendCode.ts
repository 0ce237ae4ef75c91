import { useMutation } from '@tanstack/react-query';
import { requestCodeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useSettingsStore } from '@/stores/settings';
import { useSentCodeStore } from './sentCode';

interface CodeSender {
  sendCode: (email: string, onSent: () => void) => void;
  isSending: boolean;
}

export function useSendCode(onError: (error: unknown) => void): CodeSender {
  const language = useSettingsStore(state => state.language);
  const { mutate, isPending } = useMutation({
    ...requestCodeMutation(),
    onSuccess: ({ resendAfterSeconds }, { body: { email } }) => {
      const resendAtMs = Date.now() + resendAfterSeconds * 1000;
      useSentCodeStore.setState({ sentCode: { email, resendAtMs } });
    },
    onError,
  });

  function sendCode(email: string, onSent: () => void): void {
    if (!isPending) mutate({ body: { email, language } }, { onSuccess: onSent });
  }

  return { sendCode, isSending: isPending };
}
