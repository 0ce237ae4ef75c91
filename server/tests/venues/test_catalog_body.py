import gzip
import json

import pytest

from muras.venues.catalog_body import build_catalog_body


@pytest.mark.parametrize("item_count", [0, 1, 3])
def test_json_is_a_page_of_every_item(item_count):
    body = build_catalog_body([b'{"id":%d}' % number for number in range(item_count)])

    expected_items = [{"id": number} for number in range(item_count)]
    assert json.loads(body.build_json()) == {"items": expected_items, "nextCursor": None}


def test_gzip_holds_the_same_page():
    body = build_catalog_body([b'{"id":1}'])

    assert gzip.decompress(body.gzip) == b'{"items":[{"id":1}],"nextCursor":null}'
