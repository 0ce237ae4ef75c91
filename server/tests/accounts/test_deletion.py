from itertools import permutations

from muras.accounts.models import User, UserSession
from muras.favorites.models import Favorite
from muras.media.models import Media
from muras.reviews.models import Review, ReviewReport, UserBlock
from tests.accounts.requests import log_in, sign_up
from tests.concurrency import send_concurrently
from tests.factories.accounts import create_headers, create_user
from tests.factories.media import upload_image
from tests.factories.reviews import build_review_body, create_favorite, create_report, create_review
from tests.factories.rows import count_rows
from tests.factories.venues import create_venue


def test_deleted_account_is_signed_out_and_cannot_sign_in(client, visitor_headers):
    assert client.delete("/me", headers=visitor_headers).status_code == 204

    assert client.get("/me", headers=visitor_headers).status_code == 401
    assert log_in(client).status_code == 401


def test_deletion_removes_the_users_rows_and_no_others(client, db, visitor, visitor_headers):
    venue = create_venue(db)
    other_review = create_review(db, venue)
    create_review(db, venue, visitor)
    create_favorite(db, visitor, venue)
    create_report(db, other_review, visitor)
    client.put(f"/me/blocks/{other_review.user_id}", headers=visitor_headers)
    upload_image(client, visitor_headers)

    client.delete("/me", headers=visitor_headers)

    deleted_models = (UserSession, Favorite, ReviewReport, UserBlock, Media)
    assert [count_rows(db, model) for model in deleted_models] == [0] * 5
    assert (count_rows(db, User), count_rows(db, Review)) == (1, 1)


def test_deleted_address_can_sign_up_again(client, visitor_headers):
    client.delete("/me", headers=visitor_headers)

    assert sign_up(client).status_code == 201


def test_deleted_editors_content_images_stay_without_an_owner(client, db, editor_headers):
    key = upload_image(client, editor_headers)
    venue = create_venue(db, photo_keys=[key])

    client.delete("/me", headers=editor_headers)

    assert client.get(f"/venues/{venue.id}").json()["photoKeys"] == [key]
    assert client.get(f"/media/{key}").status_code == 200
    assert db.get(Media, key).owner_id is None


def test_deleted_editors_review_photos_are_removed(client, db, editor, editor_headers):
    key = upload_image(client, editor_headers)
    create_review(db, create_venue(db), editor, photo_keys=[key])

    client.delete("/me", headers=editor_headers)

    assert client.get(f"/media/{key}").status_code == 404


def test_reviews_concurrent_with_the_deletion_leave_no_row(client, db, visitor_headers):
    paths = [f"/venues/{create_venue(db).id}/reviews" for _ in range(6)]

    def send_request(path):
        if path == "/me":
            return client.delete(path, headers=visitor_headers)
        return client.post(path, headers=visitor_headers, json=build_review_body())

    assert set(send_concurrently(send_request, [*paths, "/me"])) <= {201, 204, 401}
    assert (count_rows(db, User), count_rows(db, Review)) == (0, 0)


def test_users_who_reported_each_other_can_be_deleted_concurrently(client, db, settings, venue):
    users = [create_user(db) for _ in range(6)]
    reviews = {user: create_review(db, venue, user) for user in users}
    for author, reporter in permutations(users, 2):
        create_report(db, reviews[author], reporter)
    all_headers = [create_headers(db, settings, user) for user in users]

    statuses = send_concurrently(lambda headers: client.delete("/me", headers=headers), all_headers)

    assert statuses == [204] * 6
