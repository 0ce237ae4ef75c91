from io import BytesIO

import pytest
from PIL import Image

from tests.factories.accounts import create_headers, create_user
from tests.factories.media import build_jpeg, create_media, post_image, upload_image
from tests.factories.reviews import create_review
from tests.factories.venues import create_venue


@pytest.fixture
def hidden_photo_path(client, db, visitor, visitor_headers):
    key = upload_image(client, visitor_headers)
    create_review(db, create_venue(db), visitor, photo_keys=[key], status="hidden")
    return f"/media/{key}"


@pytest.mark.parametrize(
    ("query", "expected_size"),
    [("", (1600, 1200)), ("?size=preview", (1280, 960)), ("?size=thumbnail", (440, 330))],
)
def test_guest_receives_the_requested_size(client, visitor_headers, query, expected_size):
    key = post_image(client, visitor_headers, build_jpeg((1600, 1200))).json()["key"]

    response = client.get(f"/media/{key}{query}")

    assert response.headers["Content-Type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).size == expected_size


def test_image_is_cached_by_devices_but_not_by_proxies(client, visitor_headers):
    response = client.get(f"/media/{upload_image(client, visitor_headers)}")

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


def test_unknown_key_is_404(client):
    assert client.get(f"/media/{'0' * 32}").status_code == 404


def test_key_without_a_file_is_404(client, db):
    assert client.get(f"/media/{create_media(db).key}").status_code == 404


@pytest.mark.parametrize("key", ["photo.jpg", "%2E%2E", "0" * 32 + "%0A"])
def test_malformed_key_is_422(client, key):
    assert client.get(f"/media/{key}").status_code == 422


def test_hidden_reviews_photo_is_404_for_guests(client, hidden_photo_path):
    assert client.get(hidden_photo_path).status_code == 404


def test_hidden_reviews_photo_is_404_for_other_visitors(client, db, settings, hidden_photo_path):
    headers = create_headers(db, settings, create_user(db))

    assert client.get(hidden_photo_path, headers=headers).status_code == 404


@pytest.mark.parametrize("headers_fixture", ["visitor_headers", "editor_headers"])
def test_hidden_reviews_photo_is_served_uncached_to_its_author_and_editors(
    request, client, hidden_photo_path, headers_fixture
):
    response = client.get(hidden_photo_path, headers=request.getfixturevalue(headers_fixture))

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")
