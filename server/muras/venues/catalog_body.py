"""The response to `GET /venues`, compressed in chunks so that a change recompresses only one."""

import hashlib
import struct
import zlib
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

ITEMS_PER_CHUNK = 500
# RFC 1952: the magic number, the deflate method, no flags, no time and an unknown system.
GZIP_HEADER = b"\x1f\x8b\x08\x00\x00\x00\x00\x00\x00\xff"
FINAL_DEFLATE_BLOCK = zlib.compress(b"", wbits=-zlib.MAX_WBITS)


@dataclass(frozen=True)
class CatalogBody:
    json: bytes
    gzip: bytes
    etag: str
    blocks_by_digest: dict[bytes, bytes]


def split_json(items: Sequence[bytes]) -> list[bytes]:
    """Return the chunks whose concatenation is a `VenuePage` of `items`."""
    chunks = [
        (b"," if start else b"") + b",".join(items[start : start + ITEMS_PER_CHUNK])
        for start in range(0, len(items), ITEMS_PER_CHUNK)
    ]
    return [b'{"items":[', *chunks, b'],"nextCursor":null}']


def deflate_chunk(chunk: bytes) -> bytes:
    """Return deflate blocks that refer to no earlier data and that other blocks may follow."""
    compressor = zlib.compressobj(wbits=-zlib.MAX_WBITS)
    return compressor.compress(chunk) + compressor.flush(zlib.Z_SYNC_FLUSH)


def build_catalog_body(
    items: Sequence[bytes], previous_blocks: Mapping[bytes, bytes]
) -> CatalogBody:
    chunks = split_json(items)
    digests = [hashlib.sha256(chunk).digest() for chunk in chunks]
    blocks = [
        previous_blocks.get(digest) or deflate_chunk(chunk)
        for digest, chunk in zip(digests, chunks, strict=True)
    ]
    json = b"".join(chunks)
    # One gzip member, since not every HTTP client reads a concatenation of several.
    trailer = struct.pack("<II", zlib.crc32(json), len(json))
    return CatalogBody(
        json=json,
        gzip=b"".join([GZIP_HEADER, *blocks, FINAL_DEFLATE_BLOCK, trailer]),
        etag=f'W/"{hashlib.sha256(json).hexdigest()[:32]}"',
        blocks_by_digest=dict(zip(digests, blocks, strict=True)),
    )
