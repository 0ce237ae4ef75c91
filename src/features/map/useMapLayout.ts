import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapPadding } from '@/adapters/map';
import { useTabBarInset } from '@/components/ui/insets';
import type { Size } from '@/geo/camera';
import { SHEET_PEEK_HEIGHT } from './list/ListSheet';

const LIST_SHEET_SHARE = 0.65;

/** Used until the first measurements arrive. */
const ESTIMATED_CONTROLS_HEIGHT = 160;
const ESTIMATED_CARD_HEIGHT = 186;

export interface MapLayout {
  padding: MapPadding;
  /** The part of the map that no control covers. */
  visibleSize: Size;
  collapsedSheetHeight: number;
  listSheetHeight: number;
  /** Reaches the chips, so that results clear the keyboard and a message fits a small screen. */
  fullSheetHeight: number;
  setScreenHeight: (height: number) => void;
  setControlsHeight: (height: number) => void;
  setCardHeight: (height: number) => void;
}

/** Divides the screen between the controls, the map, and the sheet or the preview card. */
export function useMapLayout(hasCard: boolean): MapLayout {
  const { width, height: windowHeight } = useWindowDimensions();
  const tabBarInset = useTabBarInset();
  // A hidden screen measures 0, and the offline banner makes it shorter than the window.
  const [screenHeight, setScreenHeight] = useState(0);
  const [controlsHeight, setControlsHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);

  const height = screenHeight || windowHeight;
  const top = controlsHeight || ESTIMATED_CONTROLS_HEIGHT;
  const collapsedSheetHeight = tabBarInset + SHEET_PEEK_HEIGHT;
  const bottom = hasCard
    ? tabBarInset + (cardHeight || ESTIMATED_CARD_HEIGHT)
    : collapsedSheetHeight;

  return {
    padding: { top, bottom },
    visibleSize: { width, height: height - top - bottom },
    collapsedSheetHeight,
    listSheetHeight: height * LIST_SHEET_SHARE,
    fullSheetHeight: height - top,
    setScreenHeight,
    setControlsHeight,
    setCardHeight,
  };
}
