from typing import Literal

from muras.articles.schemas import Article
from muras.media.models import MediaSize
from muras.schemas import Schema
from muras.tours.schemas import Tour
from muras.venues.schemas import Venue

FileKind = Literal["venue", "tour", "article"]


class DownloadFile(Schema):
    key: str
    size: MediaSize
    byte_count: int
    kind: FileKind


class DownloadBundle(Schema):
    """Everything that "Save for offline" stores, with the size of each file in advance."""

    venues: list[Venue]
    tours: list[Tour]
    articles: list[Article]
    files: list[DownloadFile]
