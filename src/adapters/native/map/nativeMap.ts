import type { MapAdapter } from '@/adapters/map';
import { ClusteredMap } from './ClusteredMap';
import { PinPickerMap } from './PinPickerMap';

export const nativeMap: MapAdapter = { ClusteredMap, PinPickerMap };
