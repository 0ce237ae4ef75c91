"""Describes the four kinds of content to the code that saves and lists all of them alike."""

from dataclasses import dataclass, field
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, SQLColumnExpression, join, outerjoin, select

from muras.articles.models import Article
from muras.content import visibility
from muras.events.models import Event
from muras.media.models import ImageType
from muras.realtime.changes import EntityType
from muras.tours.models import Tour
from muras.venues.models import Venue

ContentRecord = Venue | Event | Tour | Article
RecordT = TypeVar("RecordT", bound=ContentRecord)


@dataclass(frozen=True)
class ContentKind(Generic[RecordT]):
    entity_type: EntityType
    model: type[RecordT]
    joined_with_venue: FromClause
    is_public: ColumnElement[bool]
    image_type: ImageType
    search_text: SQLColumnExpression[str]
    list_columns: dict[str, SQLColumnExpression[Any]]
    detail_columns: dict[str, SQLColumnExpression[Any]] = field(default_factory=dict)
    # With this column, a search also matches the names of the venue that it refers to.
    searched_venue_id: SQLColumnExpression[UUID] | None = None


VENUES = ContentKind(
    entity_type=EntityType.VENUE,
    model=Venue,
    joined_with_venue=Venue.__table__,
    is_public=visibility.IS_PUBLIC_VENUE,
    image_type=ImageType.PHOTO,
    search_text=Venue.search_text,
    list_columns={"title": Venue.name, "cover_key": Venue.photo_keys[1], "venue_type": Venue.type},
    detail_columns={"tour_id": select(Tour.id).where(Tour.venue_id == Venue.id).scalar_subquery()},
)

EVENTS = ContentKind(
    entity_type=EntityType.EVENT,
    model=Event,
    joined_with_venue=join(Event, Venue),
    is_public=visibility.IS_PUBLIC_EVENT,
    image_type=ImageType.PHOTO,
    search_text=Event.search_text,
    searched_venue_id=Event.venue_id,
    list_columns={
        "title": Event.title,
        "cover_key": Event.poster_key,
        "category": Event.category,
        "starts_at": Event.starts_at,
        "venue_name": Venue.name,
    },
)

TOURS = ContentKind(
    entity_type=EntityType.TOUR,
    model=Tour,
    joined_with_venue=join(Tour, Venue),
    is_public=visibility.IS_PUBLIC_TOUR,
    image_type=ImageType.PANORAMA,
    search_text=Venue.search_text,
    list_columns={"title": Venue.name, "cover_key": Tour.scenes[(0, "panoramaKey")].astext},
)

ARTICLES = ContentKind(
    entity_type=EntityType.ARTICLE,
    model=Article,
    joined_with_venue=outerjoin(Article, Venue),
    is_public=visibility.IS_PUBLIC_ARTICLE,
    image_type=ImageType.PHOTO,
    search_text=Article.search_text,
    list_columns={
        "title": Article.title,
        "cover_key": Article.image_keys[1],
        "section": Article.section,
        "venue_name": Venue.name,
    },
)
