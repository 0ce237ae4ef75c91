from unittest.mock import ANY

import pytest

from tests.concurrency import send_concurrently
from tests.factories.media import create_media, upload_image
from tests.factories.reviews import create_review
from tests.factories.venues import create_venue
from tests.responses import get_error, list_field_errors
from tests.reviews.requests import list_reviews, post_review, put_review


def test_created_review_is_listed_with_public_fields_only(client, venue, visitor, visitor_headers):
    keys = [upload_image(client, visitor_headers) for _ in range(2)]

    response = post_review(client, visitor_headers, venue, text=" Абдан сонун! ", photoKeys=keys)

    expected = {
        "id": ANY,
        "venueId": str(venue.id),
        "userId": str(visitor.id),
        "authorName": "Айгерим",
        "rating": 5,
        "text": "Абдан сонун!",
        "photoKeys": keys,
        "status": "visible",
        "createdAt": ANY,
        "editedAt": None,
    }
    assert (response.status_code, response.json()) == (201, expected)
    assert list_reviews(client, venue) == [expected]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("rating", 0, "out_of_range"),
        ("rating", 6, "out_of_range"),
        ("rating", 4.5, "invalid_format"),
        ("rating", True, "invalid_format"),
        ("text", "😀😀😀😀😀", "too_short"),
        ("text", "   123456789   ", "too_short"),
        ("text", "я" * 2001, "too_long"),
        ("photoKeys", [digit * 32 for digit in "123456"], "too_long"),
        ("photoKeys", ["1" * 32, "1" * 32], "invalid_value"),
    ],
)
def test_invalid_field_is_named(client, venue, visitor_headers, field, value, expected_code):
    response = post_review(client, visitor_headers, venue, **{field: value})

    assert list_field_errors(response) == [(field, expected_code)]


def test_text_of_2000_emoji_is_accepted(client, venue, visitor_headers):
    assert post_review(client, visitor_headers, venue, text="😀" * 2000).status_code == 201


def test_another_users_upload_cannot_be_attached(client, db, venue, editor, visitor_headers):
    key = create_media(db, owner_id=editor.id).key

    response = post_review(client, visitor_headers, venue, photoKeys=[key])

    assert list_field_errors(response) == [("photoKeys.0", "not_found")]


def test_panorama_cannot_be_attached(client, db, venue, editor, editor_headers):
    key = create_media(db, owner_id=editor.id, image_type="panorama").key

    response = post_review(client, editor_headers, venue, photoKeys=[key])

    assert list_field_errors(response) == [("photoKeys.0", "invalid_value")]


@pytest.mark.parametrize("status", ["draft", "unpublished"])
def test_venue_that_is_not_published_cannot_be_reviewed(client, db, visitor_headers, status):
    assert post_review(client, visitor_headers, create_venue(db, status=status)).status_code == 404


def test_second_review_points_to_the_first(client, db, venue, visitor, visitor_headers):
    review = create_review(db, venue, visitor)

    response = post_review(client, visitor_headers, venue)

    assert get_error(response) == (409, "review_exists")
    assert response.json()["details"]["reviewId"] == str(review.id)


def test_double_tap_creates_one_review(client, venue, visitor_headers):
    statuses = send_concurrently(lambda _: post_review(client, visitor_headers, venue), range(4))

    assert statuses == [201, 409, 409, 409]


def test_edit_saves_the_text_and_marks_the_review(client, db, venue, visitor, visitor_headers):
    put_review(client, visitor_headers, create_review(db, venue, visitor).id, text="Новый текст")

    [review] = list_reviews(client, venue)
    assert review["text"] == "Новый текст"
    assert review["editedAt"] is not None


def test_unchanged_review_is_not_marked_as_edited(client, db, venue, visitor, visitor_headers):
    review = create_review(db, venue, visitor)

    assert put_review(client, visitor_headers, review.id).json()["editedAt"] is None


def test_only_the_author_can_edit_or_delete(client, db, venue, editor_headers):
    review = create_review(db, venue)

    assert put_review(client, editor_headers, review.id).status_code == 403
    assert client.delete(f"/reviews/{review.id}", headers=editor_headers).status_code == 403


def test_other_users_edit_is_403_even_with_the_reviews_photos(
    client, db, venue, visitor, editor_headers
):
    keys = [create_media(db, owner_id=visitor.id).key]
    review = create_review(db, venue, visitor, photo_keys=keys)
    assert put_review(client, editor_headers, review.id, photoKeys=keys).status_code == 403


def test_edit_deletes_only_the_removed_photo(client, db, venue, visitor, visitor_headers):
    keys = [upload_image(client, visitor_headers) for _ in range(2)]
    review = create_review(db, venue, visitor, photo_keys=keys)

    put_review(client, visitor_headers, review.id, photoKeys=keys[:1])

    assert [client.get(f"/media/{key}").status_code for key in keys] == [200, 404]


def test_deleting_a_hidden_review_does_not_expose_its_photo(
    client, db, venue, visitor, visitor_headers
):
    key = upload_image(client, visitor_headers)
    review = create_review(db, venue, visitor, photo_keys=[key], status="hidden")

    assert client.delete(f"/reviews/{review.id}", headers=visitor_headers).status_code == 204
    assert client.get(f"/media/{key}").status_code == 404


def test_photo_that_another_review_uses_is_kept(client, db, venue, visitor, visitor_headers):
    key = upload_image(client, visitor_headers)
    review = create_review(db, venue, visitor, photo_keys=[key])
    create_review(db, create_venue(db), visitor, photo_keys=[key])

    client.delete(f"/reviews/{review.id}", headers=visitor_headers)

    assert client.get(f"/media/{key}").status_code == 200
