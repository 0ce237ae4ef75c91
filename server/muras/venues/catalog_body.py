"""The response to `GET /venues`, compressed in chunks so that a change recompresses only one."""

import hashlib
import struct
import zlib
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass

ITEMS_PER_CHUNK = 500
# RFC 1952: the magic number, the deflate method, no flags, no time and an unknown system.
GZIP_HEADER = b"\x1f\x8b\x08\x00\x00\x00\x00\x00\x00\xff"
FINAL_DEFLATE_BLOCK = zlib.compress(b"", wbits=-zlib.MAX_WBITS)


@dataclass(frozen=True)
class CatalogBody:
    items: Sequence[bytes]
    gzip: bytes
    etag: str
    blocks_by_digest: dict[bytes, bytes]

    def build_json(self) -> bytes:
        """Not stored, since it is four times the size of `gzip` and few clients need it."""
        return b"".join(generate_chunks(self.items))


def generate_chunks(items: Sequence[bytes]) -> Iterator[bytes]:
    """Yield the parts of the JSON of a `VenuePage` that holds `items`."""
    yield b'{"items":['
    for start in range(0, len(items), ITEMS_PER_CHUNK):
        yield (b"," if start else b"") + b",".join(items[start : start + ITEMS_PER_CHUNK])
    yield b'],"nextCursor":null}'


def deflate_chunk(chunk: bytes) -> bytes:
    """Return deflate blocks that refer to no earlier data and that other blocks may follow."""
    compressor = zlib.compressobj(wbits=-zlib.MAX_WBITS)
    return compressor.compress(chunk) + compressor.flush(zlib.Z_SYNC_FLUSH)


def build_catalog_body(
    items: Sequence[bytes], previous_blocks: Mapping[bytes, bytes]
) -> CatalogBody:
    blocks, blocks_by_digest = [], {}
    json_hash, json_crc, json_size = hashlib.sha256(), 0, 0
    for chunk in generate_chunks(items):
        digest = hashlib.sha256(chunk).digest()
        blocks_by_digest[digest] = previous_blocks.get(digest) or deflate_chunk(chunk)
        blocks.append(blocks_by_digest[digest])
        json_hash.update(chunk)
        json_crc = zlib.crc32(chunk, json_crc)
        json_size += len(chunk)
    # One gzip member, since not every HTTP client reads a concatenation of several.
    trailer = struct.pack("<II", json_crc, json_size)
    return CatalogBody(
        items=items,
        gzip=b"".join([GZIP_HEADER, *blocks, FINAL_DEFLATE_BLOCK, trailer]),
        etag=f'W/"{json_hash.hexdigest()[:32]}"',
        blocks_by_digest=blocks_by_digest,
    )
