"""All published venues at one revision, ready to be sent and searched."""

import gzip
import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

from pydantic import Field
from pydantic_core import to_json

from muras.content.inputs import list_translations
from muras.venues.models import Region, VenueType
from muras.venues.schemas import VenueSearchQuery, VenueSummary
from muras.venues.search_index import SearchIndex


class CatalogVenue(VenueSummary):
    search_aliases: list[str] = Field(exclude=True)


class CatalogEntry(NamedTuple):
    """A `VenueSummary` is kept as JSON, which takes a fifth of the model's memory."""

    type: VenueType
    region: Region
    json: bytes


@dataclass(frozen=True)
class Catalog:
    revision: int
    entries: list[CatalogEntry]
    search_index: SearchIndex
    body: bytes
    gzip_body: bytes
    etag: str

    def search_venues(self, query: VenueSearchQuery) -> list[VenueSummary]:
        entries = (self.entries[index] for index in self.search_index.find_documents(query.q))
        matches = (
            VenueSummary.model_validate_json(entry.json)
            for entry in entries
            if query.type in (None, entry.type) and query.region in (None, entry.region)
        )
        return list(islice(matches, query.limit))


def build_catalog(
    revision: int, json_rows: Sequence[str], previous_index: SearchIndex | None
) -> Catalog:
    entries, documents = [], []
    for venue in map(CatalogVenue.model_validate_json, json_rows):
        entries.append(CatalogEntry(venue.type, venue.region, to_json(venue)))
        documents.append([*list_translations(venue.name), *venue.search_aliases])
    body = b'{"items":[%b],"nextCursor":null}' % b",".join(entry.json for entry in entries)
    # Most revisions come from reviews, which change a rating but no name.
    if previous_index and previous_index.documents == documents:
        search_index = previous_index
    else:
        search_index = SearchIndex(documents)
    return Catalog(
        revision=revision,
        entries=entries,
        search_index=search_index,
        body=body,
        gzip_body=gzip.compress(body, compresslevel=6),
        etag=f'W/"{hashlib.sha256(body).hexdigest()[:32]}"',
    )
