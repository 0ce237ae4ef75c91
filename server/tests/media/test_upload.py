import errno
import os

import pytest
from PIL import Image
from sqlalchemy import select

from muras.media.models import Media
from tests.factories.media import build_jpeg, encode_image, post_image, upload_image
from tests.responses import get_error

HEIC_HEADER = b"\0\0\0\x18ftypheic\0\0\0\0mif1heic"
GRADIENT = Image.radial_gradient("L")
TEN_MEGABYTES = 10 * 1024 * 1024


def test_upload_records_its_owner_and_byte_count(client, db, visitor, visitor_headers):
    key = upload_image(client, visitor_headers)

    media = db.get(Media, key)
    assert media.owner_id == visitor.id
    assert media.full_byte_count == len(client.get(f"/media/{key}").content)


def test_guest_cannot_upload(client):
    assert get_error(post_image(client, {}, build_jpeg())) == (401, "unauthenticated")


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", HEIC_HEADER, encode_image(GRADIENT, "GIF"), encode_image(GRADIENT, "WEBP")],
    ids=["empty", "svg", "heic", "gif", "webp"],
)
def test_other_format_named_jpg_is_415(client, visitor_headers, content):
    response = post_image(client, visitor_headers, content)

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_truncated_image_is_422(client, visitor_headers, image_format):
    content = encode_image(GRADIENT, image_format)

    response = post_image(client, visitor_headers, content[: len(content) // 2])

    assert get_error(response) == (422, "invalid_image")


def test_file_of_exactly_10_megabytes_is_accepted(client, visitor_headers):
    content = build_jpeg().ljust(TEN_MEGABYTES, b"\0")

    assert post_image(client, visitor_headers, content).status_code == 201


@pytest.mark.parametrize("byte_count", [TEN_MEGABYTES + 1, 2 * TEN_MEGABYTES])
def test_file_over_10_megabytes_is_413(client, visitor_headers, byte_count):
    response = post_image(client, visitor_headers, build_jpeg().ljust(byte_count, b"\0"))

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("size", [(8001, 8000), (65_536, 1), (1, 65_536)])
def test_image_over_the_pixel_limits_is_413(client, visitor_headers, size):
    content = encode_image(Image.new("1", size), "PNG")

    assert get_error(post_image(client, visitor_headers, content)) == (413, "image_too_large")


def test_visitor_cannot_upload_a_panorama(client, visitor_headers):
    response = post_image(client, visitor_headers, build_jpeg((200, 100)), "panorama")

    assert get_error(response) == (403, "forbidden")


def test_panorama_of_another_ratio_is_refused_with_the_required_ratio(client, editor_headers):
    response = post_image(client, editor_headers, build_jpeg((4000, 3000)), "panorama")

    assert get_error(response) == (422, "invalid_panorama_ratio")
    assert "2:1" in response.json()["message"]


def test_full_disk_is_507_and_leaves_no_file_or_row(
    client, db, settings, visitor_headers, monkeypatch, tmp_path
):
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    synced_descriptors = []

    def fail_on_third_file(descriptor):
        synced_descriptors.append(descriptor)
        if len(synced_descriptors) == 3:
            raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(os, "fsync", fail_on_third_file)

    assert get_error(post_image(client, visitor_headers, build_jpeg())) == (507, "storage_full")
    assert [path for path in tmp_path.rglob("*") if path.is_file()] == []
    assert db.scalars(select(Media)).all() == []
