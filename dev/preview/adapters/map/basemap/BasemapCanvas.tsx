import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pixel } from '@/geo/mercator';
import { measureMapWork } from '../measureMapWork';
import type { Viewport } from '../viewport';
import { cityPlans } from './cityPlans';
import { drawCity } from './drawCity';
import { drawCountry } from './drawCountry';
import { drawPlaceName, drawStreetNames } from './drawNames';
import neighbors from './neighbors.json';

const CITY_NAME_ZOOM = 6.5;
const STREET_ZOOM = 10.5;
const STREET_NAME_ZOOM = 13.5;

function drawBasemap(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  language: string,
): void {
  const { zoom } = viewport;
  context.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0);
  drawCountry(context, viewport);
  if (zoom < CITY_NAME_ZOOM) {
    neighbors.forEach(country => drawPlaceName(context, viewport, country, language));
  }
  for (const plan of cityPlans) {
    if (zoom >= STREET_ZOOM) drawCity(context, viewport, plan);
    if (zoom >= STREET_NAME_ZOOM) drawStreetNames(context, viewport, plan, language);
    else if (zoom >= CITY_NAME_ZOOM) drawPlaceName(context, viewport, plan.city, language);
  }
}

interface BasemapCanvasProps extends Viewport {
  onClick: (pixel: Pixel) => void;
}

export function BasemapCanvas(props: BasemapCanvasProps): ReactNode {
  const { center, zoom, width, height, onClick } = props;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { language } = useTranslation().i18n;

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) return;
    const viewport = { center, zoom, width, height };
    measureMapWork(() => drawBasemap(context, viewport, language));
  }, [center, zoom, width, height, language]);

  return (
    <canvas
      ref={canvasRef}
      width={Math.round(width * devicePixelRatio)}
      height={Math.round(height * devicePixelRatio)}
      style={{ width, height }}
      onClick={({ nativeEvent }) => onClick({ x: nativeEvent.offsetX, y: nativeEvent.offsetY })}
    />
  );
}
