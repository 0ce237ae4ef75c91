from muras.favorites.models import Favorite
from muras.reviews.models import Review, ReviewReport
from tests.factories.accounts import create_user
from tests.factories.rows import insert_row

REVIEW_TEXT = "Очень интересная экспозиция."


def build_review_body(**overrides):
    return {"rating": 5, "text": REVIEW_TEXT, "photoKeys": [], **overrides}


def create_review(db, venue, author=None, **overrides):
    """Insert the row without updating the venue's rating."""
    author = author or create_user(db)
    defaults = {"venue_id": venue.id, "user_id": author.id, "rating": 5, "text": REVIEW_TEXT}
    return insert_row(db, Review, defaults, overrides)


def create_report(db, review, reporter=None, **overrides):
    reporter = reporter or create_user(db)
    defaults = {"review_id": review.id, "reporter_id": reporter.id, "reason": "spam"}
    return insert_row(db, ReviewReport, defaults, overrides)


def create_favorite(db, user, venue, **overrides):
    return insert_row(db, Favorite, {"user_id": user.id, "venue_id": venue.id}, overrides)
