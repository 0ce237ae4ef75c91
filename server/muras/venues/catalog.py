"""All published venues at one revision, ready to be sent and searched."""

import gzip
import hashlib
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import islice
from typing import Any

from muras.content.inputs import list_translations
from muras.venues.schemas import VenuePage, VenueSearchQuery, VenueSummary
from muras.venues.search_index import SearchIndex


@dataclass(frozen=True)
class Catalog:
    revision: int
    venues: list[VenueSummary]
    search_index: SearchIndex
    body: bytes
    gzip_body: bytes
    etag: str

    def search_venues(self, query: VenueSearchQuery) -> list[VenueSummary]:
        venues = (self.venues[index] for index in self.search_index.find_documents(query.q))
        matches = (
            venue
            for venue in venues
            if query.type in (None, venue.type) and query.region in (None, venue.region)
        )
        return list(islice(matches, query.limit))


def build_catalog(
    revision: int, rows: Sequence[Mapping[str, Any]], previous_index: SearchIndex | None
) -> Catalog:
    venues = [VenueSummary.model_validate(row) for row in rows]
    body = VenuePage(items=venues, next_cursor=None).model_dump_json().encode()
    documents = [
        [*list_translations(venue.name), *row["search_aliases"]]
        for venue, row in zip(venues, rows, strict=True)
    ]
    # Most revisions come from reviews, which change a rating but no name.
    if previous_index and previous_index.documents == documents:
        search_index = previous_index
    else:
        search_index = SearchIndex(documents)
    return Catalog(
        revision=revision,
        venues=venues,
        search_index=search_index,
        body=body,
        gzip_body=gzip.compress(body, compresslevel=6),
        etag=f'W/"{hashlib.sha256(body).hexdigest()[:32]}"',
    )
