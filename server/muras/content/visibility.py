"""Which records a visitor may read. The conditions on events and tours need a join to `venues`."""

from sqlalchemy import and_

from muras.articles.models import Article
from muras.content.models import ContentStatus
from muras.events.models import Event, EventStatus
from muras.tours.models import Tour
from muras.venues.models import Venue

IS_PUBLIC_VENUE = Venue.status == ContentStatus.PUBLISHED
IS_PUBLIC_EVENT = and_(
    (Event.status == EventStatus.PUBLISHED) | (Event.status == EventStatus.CANCELLED),
    IS_PUBLIC_VENUE,
)
IS_PUBLIC_TOUR = and_(Tour.status == ContentStatus.PUBLISHED, IS_PUBLIC_VENUE)
IS_PUBLIC_ARTICLE = Article.status == ContentStatus.PUBLISHED
