/** Stands in for the GL canvas, which Jest cannot draw. Each image fades in at once. */
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type { PanoramaCanvasProps } from '@/components/panorama/renderer/PanoramaCanvas';

export const isCorruptImage = jest.fn<boolean, [uri: string]>();

export default function PanoramaCanvas(props: PanoramaCanvasProps) {
  const showImage = useEffectEvent(() => {
    if (!props.image) return;
    if (isCorruptImage(props.image.uri)) return props.onDecodeError();
    props.onFadeStart();
    props.onFadeEnd(props.image);
  });
  useEffect(() => showImage(), [props.image]);
  return <View testID="panorama-canvas" {...props} />;
}
