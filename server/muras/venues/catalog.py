"""All published venues, ready to be sent and searched, and updated one venue at a time."""

from collections.abc import Iterable, Mapping
from itertools import islice
from typing import NamedTuple

from pydantic import Field
from pydantic_core import to_json

from muras.content.inputs import list_translations
from muras.venues.catalog_body import CatalogBody, build_catalog_body
from muras.venues.models import Region, VenueType
from muras.venues.schemas import VenueSearchQuery, VenueSummary
from muras.venues.search_index import SearchIndex


class CatalogVenue(VenueSummary):
    search_aliases: list[str] = Field(exclude=True)
    row_version: str = Field(exclude=True)


class CatalogEntry(NamedTuple):
    """A `VenueSummary` is kept as JSON, which takes a fifth of the model's memory."""

    row_version: str
    type: VenueType
    region: Region
    json: bytes


class Catalog:
    def __init__(self) -> None:
        self.body: CatalogBody = build_catalog_body([])
        self.entries: dict[str, CatalogEntry] = {}
        self._search_index = SearchIndex()

    def search_venues(self, query: VenueSearchQuery) -> list[VenueSummary]:
        entries = (self.entries[key] for key in self._search_index.find_documents(query.q))
        matches = (
            VenueSummary.model_validate_json(entry.json)
            for entry in entries
            if query.type in (None, entry.type) and query.region in (None, entry.region)
        )
        return list(islice(matches, query.limit))

    def list_changed_ids(self, row_versions: Mapping[str, str]) -> list[str]:
        """Return the ids in `row_versions` that are missing here or have another version."""
        return [
            venue_id
            for venue_id, row_version in row_versions.items()
            if venue_id not in self.entries or self.entries[venue_id].row_version != row_version
        ]

    def put_venue(self, venue: CatalogVenue) -> None:
        venue_id = str(venue.id)
        terms = (*list_translations(venue.name), *venue.search_aliases)
        self._search_index.put_document(venue_id, terms)
        entry = CatalogEntry(venue.row_version, venue.type, venue.region, to_json(venue))
        self.entries[venue_id] = entry

    def remove_venue(self, venue_id: str) -> None:
        self._search_index.remove_document(venue_id)
        self.entries.pop(venue_id, None)

    def list_items(self, venue_ids: Iterable[str]) -> list[bytes]:
        return [self.entries[venue_id].json for venue_id in venue_ids if venue_id in self.entries]
