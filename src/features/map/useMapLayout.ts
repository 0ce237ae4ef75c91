import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapPadding } from '@/adapters/map';
import { useTabBarInset } from '@/components/ui/insets';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import type { Size } from '@/geo/camera';
import { SHEET_PEEK_HEIGHT } from './list/ListSheet';
import type { MapPanel } from './useMapPanel';

const LIST_SHEET_SHARE = 0.65;

/** Used until the first measurements arrive. */
const ESTIMATED_CONTROLS_HEIGHT = 160;
const ESTIMATED_CARD_HEIGHT = 186;

export interface MapLayout {
  padding: MapPadding;
  /** The part of the map that no control covers while the list is closed. */
  visibleSize: Size;
  collapsedSheetHeight: number;
  listSheetHeight: number;
  /** Reaches the chips, so that results clear the keyboard and a message fits a small screen. */
  fullSheetHeight: number;
  setScreenHeight: (height: number) => void;
  setControlsHeight: (height: number) => void;
  setCardHeight: (height: number) => void;
}

/** Ignores the height of 0 that a covered screen reports, which would render the map again. */
function useMeasuredHeight(estimatedHeight: number): [number, (height: number) => void] {
  const [measuredHeight, setMeasuredHeight] = useState<number | null>(null);
  const updateHeight = useCallback((height: number) => {
    if (height > 0) setMeasuredHeight(height);
  }, []);
  return [measuredHeight ?? estimatedHeight, updateHeight];
}

/** Divides the screen between the controls, the map, and the sheet or the preview card. */
export function useMapLayout(panel: MapPanel): MapLayout {
  const { width, height: windowHeight } = useWindowDimensions();
  const tabBarInset = useTabBarInset();
  const hasLargeText = useHasLargeText();
  // The offline banner makes the screen shorter than the window.
  const [height, setScreenHeight] = useMeasuredHeight(windowHeight);
  const [top, setControlsHeight] = useMeasuredHeight(ESTIMATED_CONTROLS_HEIGHT);
  const [cardHeight, setCardHeight] = useMeasuredHeight(ESTIMATED_CARD_HEIGHT);

  const collapsedSheetHeight = tabBarInset + SHEET_PEEK_HEIGHT;
  const fullSheetHeight = height - top;
  const listSheetHeight = hasLargeText ? fullSheetHeight : height * LIST_SHEET_SHARE;
  const bottom = panel.selectedVenue ? tabBarInset + cardHeight : collapsedSheetHeight;
  // Keeps the map's center, usually the user, in the strip above the list.
  const isMapAboveList = panel.isListOpen && !panel.isSearching && !hasLargeText;

  return {
    padding: { top, bottom: isMapAboveList ? listSheetHeight : bottom },
    visibleSize: { width, height: height - top - bottom },
    collapsedSheetHeight,
    listSheetHeight,
    fullSheetHeight,
    setScreenHeight,
    setControlsHeight,
    setCardHeight,
  };
}
