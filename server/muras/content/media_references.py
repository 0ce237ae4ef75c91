from sqlalchemy import CompoundSelect, func, select, union_all
from sqlalchemy.dialects.postgresql import JSONB

from muras.articles.models import Article
from muras.events.models import Event
from muras.tours.models import Tour
from muras.venues.models import Venue


def select_content_media_keys() -> CompoundSelect[str | None]:
    """Select, as the column `key`, every media key that a record of any status refers to."""
    scene = func.jsonb_array_elements(Tour.scenes, type_=JSONB)
    return union_all(
        select(func.unnest(Venue.photo_keys).label("key")),
        select(func.unnest(Article.image_keys)),
        select(Event.poster_key).where(Event.poster_key.is_not(None)),
        select(scene.op("->>")("panoramaKey")),
    )
