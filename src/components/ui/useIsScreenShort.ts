import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 720;

export function useIsScreenShort(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
