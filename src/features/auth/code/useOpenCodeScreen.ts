import { useNavigation } from '@react-navigation/native';
import type { RootStackParamList } from '@/navigation/types';
import { getResendDelaySeconds, useSentCodeStore } from './sentCode';
import { useSendCode } from './useSendCode';

type CodeScreenParams = RootStackParamList['EmailCode'];

interface CodeScreenOpener {
  openCodeScreen: (params: CodeScreenParams) => void;
  isSending: boolean;
}

/** Mails a code and opens its screen. Within the resend delay, the last code is used again. */
export function useOpenCodeScreen(onError: (error: unknown) => void): CodeScreenOpener {
  const navigation = useNavigation();
  const { sendCode, isSending } = useSendCode(onError);

  function openCodeScreen(params: CodeScreenParams): void {
    const openScreen = (): void => navigation.navigate('EmailCode', params);
    const { sentCode } = useSentCodeStore.getState();
    if (getResendDelaySeconds(sentCode, params.email, Date.now()) > 0) openScreen();
    else sendCode(params.email, openScreen);
  }

  return { openCodeScreen, isSending };
}
