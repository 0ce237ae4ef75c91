import json
import zlib

import pytest

from muras.venues.catalog_body import build_catalog_body

GZIP_WINDOW_BITS = 31


def build_items(item_count):
    return [b'{"id":%d}' % number for number in range(item_count)]


@pytest.mark.parametrize("item_count", [0, 1, 500, 501, 1200])
def test_json_is_a_page_of_every_item(item_count):
    body = build_catalog_body(build_items(item_count), {})

    expected_items = [{"id": number} for number in range(item_count)]
    assert json.loads(body.build_json()) == {"items": expected_items, "nextCursor": None}


def test_updated_body_is_one_gzip_member_of_the_json():
    items = build_items(1200)
    previous_body = build_catalog_body(items, {})
    items[700] = b'{"id":"changed"}'
    body = build_catalog_body(items, previous_body.blocks_by_digest)
    decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)

    assert decompressor.decompress(body.gzip) == body.build_json()
    assert (decompressor.eof, decompressor.unused_data) == (True, b"")


def test_changed_item_recompresses_one_chunk(monkeypatch):
    items = build_items(1200)
    previous_body = build_catalog_body(items, {})
    items[700] = b'{"id":"changed"}'
    monkeypatch.setattr("muras.venues.catalog_body.deflate_chunk", lambda _chunk: b"recompressed")

    body = build_catalog_body(items, previous_body.blocks_by_digest)

    assert body.gzip.count(b"recompressed") == 1
