"""The response to `GET /venues`."""

import gzip
import hashlib
from collections.abc import Sequence
from dataclasses import dataclass

# Every change to a venue compresses the catalog again, and higher levels save little.
COMPRESSION_LEVEL = 5


def build_page_json(items: Sequence[bytes]) -> bytes:
    """Return the JSON of a `VenuePage` that holds `items`."""
    return b'{"items":[%b],"nextCursor":null}' % b",".join(items)


@dataclass(frozen=True)
class CatalogBody:
    items: Sequence[bytes]
    gzip: bytes
    etag: str

    def build_json(self) -> bytes:
        """Not stored, since it is four times the size of `gzip` and few clients need it."""
        return build_page_json(self.items)


def build_catalog_body(items: Sequence[bytes]) -> CatalogBody:
    page_json = build_page_json(items)
    return CatalogBody(
        items=items,
        gzip=gzip.compress(page_json, COMPRESSION_LEVEL, mtime=0),
        etag=f'W/"{hashlib.sha256(page_json).hexdigest()[:32]}"',
    )
