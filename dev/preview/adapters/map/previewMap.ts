import type { MapAdapter } from '@/adapters/map';
import { ClusteredMap } from './ClusteredMap';
import { PinPickerMap } from './PinPickerMap';

/** A vector map for the browser, drawn from bundled data. It calls no tile service. */
export const previewMap: MapAdapter = { ClusteredMap, PinPickerMap };
