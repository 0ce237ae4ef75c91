import { create } from 'zustand';
import type { Region, VenueType } from '@/api/generated/types.gen';

export interface MapFilters {
  searchText: string;
  type: VenueType | null;
  region: Region | null;
}

export interface MapFiltersState extends MapFilters {
  /** Increments with each choice of a region, so that choosing the same one frames it again. */
  regionChoiceCount: number;
}

const NO_FILTERS: MapFilters = { searchText: '', type: null, region: null };

export const useMapFiltersStore = create<MapFiltersState>(() => ({
  ...NO_FILTERS,
  regionChoiceCount: 0,
}));

export function setSearchText(searchText: string): void {
  useMapFiltersStore.setState({ searchText });
}

export function setTypeFilter(type: VenueType | null): void {
  useMapFiltersStore.setState({ type });
}

/** Filters by `region`, or by none, and makes the map frame the result. */
export function setRegionFilter(region: Region | null): void {
  useMapFiltersStore.setState(state => ({
    region,
    regionChoiceCount: state.regionChoiceCount + 1,
  }));
}

export function resetMapFilters(): void {
  useMapFiltersStore.setState(NO_FILTERS);
}

/** Prepares the map to show every venue of `region`. The caller then opens the Map tab. */
export function showRegionOnMap(region: Region): void {
  resetMapFilters();
  setRegionFilter(region);
}
