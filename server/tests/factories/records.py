from tests.factories.articles import create_article
from tests.factories.events import create_event
from tests.factories.reviews import create_favorite, create_report, create_review
from tests.factories.tours import create_tour
from tests.factories.venues import create_venue


def create_record_of_each_kind(db, visitor, photo_keys):
    venue = create_venue(db, photo_keys=photo_keys)
    create_event(db, venue)
    create_tour(db, venue)
    create_article(db)
    create_report(db, create_review(db, venue, visitor))
    create_favorite(db, visitor, venue)
