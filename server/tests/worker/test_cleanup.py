import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from muras.accounts.models import EmailCode, UserSession
from muras.media.models import Media
from muras.rate_limits.models import RateLimitCounter
from muras.worker import delete_expired_records, run_job
from tests.accounts.requests import request_code
from tests.factories.articles import create_article
from tests.factories.events import create_event
from tests.factories.media import create_media, upload_image
from tests.factories.reviews import create_review
from tests.factories.tours import build_scene, create_tour
from tests.factories.venues import create_venue


@pytest.fixture
def clean_up_after(settings, clock):
    def clean_up(**duration):
        clock.shift(timedelta(**duration))
        asyncio.run(run_job(delete_expired_records, settings))

    return clean_up


@pytest.mark.parametrize(("hours", "expected_file_count"), [(23, 3), (25, 0)])
def test_unreferenced_upload_is_deleted_after_24_hours(
    client, settings, clean_up_after, visitor_headers, hours, expected_file_count
):
    key = upload_image(client, visitor_headers)

    clean_up_after(hours=hours)

    assert len(list(settings.media_directory.rglob(f"{key}*"))) == expected_file_count


def test_images_of_drafts_and_hidden_reviews_are_kept(db, clean_up_after):
    keys = [create_media(db).key for _ in range(5)]
    venue = create_venue(db, photo_keys=[keys[0]], status="draft")
    create_event(db, venue, poster_key=keys[1], status="draft")
    create_tour(db, venue, scenes=[build_scene(keys[2])], status="draft")
    create_article(db, image_keys=[keys[3]], status="draft")
    create_review(db, venue, photo_keys=[keys[4]], status="hidden")
    create_media(db)

    clean_up_after(hours=25)

    assert set(db.scalars(select(Media.key))) == set(keys)


@pytest.mark.parametrize(
    ("days", "expected_counts"), [(0, [1, 3, 1]), (2, [0, 0, 1]), (31, [0, 0, 0])]
)
def test_codes_counters_and_sessions_are_deleted_once_expired(
    client, db, inbox, clean_up_after, visitor_headers, days, expected_counts
):
    request_code(client)

    clean_up_after(days=days)

    models = (EmailCode, RateLimitCounter, UserSession)
    assert [len(db.scalars(select(model)).all()) for model in models] == expected_counts
