from uuid import UUID

from sqlalchemy import ColumnElement, select

from muras.articles.models import Article
from muras.articles.queries import fetch_articles
from muras.downloads.schemas import DownloadBundle, DownloadFile, FileKind
from muras.errors import NotFoundError
from muras.media.models import Media, MediaSize
from muras.reader import Reader
from muras.tours.queries import SELECT_PUBLIC_TOURS
from muras.tours.schemas import Tour
from muras.venues import schemas
from muras.venues.models import Region, Venue
from muras.venues.queries import SELECT_PUBLIC_VENUES

PHOTO_SIZES = (MediaSize.THUMBNAIL, MediaSize.PREVIEW)
BYTE_COUNT_COLUMNS = (
    Media.thumbnail_byte_count.label(MediaSize.THUMBNAIL),
    Media.preview_byte_count.label(MediaSize.PREVIEW),
    Media.full_byte_count.label(MediaSize.FULL),
)


async def list_files(reader: Reader, kinds_by_key: dict[str, FileKind]) -> list[DownloadFile]:
    result = await reader.execute(
        select(Media.key, *BYTE_COUNT_COLUMNS)
        .where(Media.key.in_(kinds_by_key))
        .order_by(Media.key)
    )
    files = []
    for row in result.mappings():
        kind = kinds_by_key[row["key"]]
        sizes = tuple(MediaSize) if kind == "tour" else PHOTO_SIZES
        files += [
            DownloadFile(key=row["key"], size=size, byte_count=row[size], kind=kind)
            for size in sizes
        ]
    return files


async def build_bundle(
    reader: Reader,
    venue_condition: ColumnElement[bool],
    article_condition: ColumnElement[bool],
) -> DownloadBundle:
    venue_rows = await reader.execute(SELECT_PUBLIC_VENUES.where(venue_condition))
    venues = [schemas.Venue.model_validate(row._asdict()) for row in venue_rows]
    tour_rows = await reader.execute(SELECT_PUBLIC_TOURS.where(venue_condition))
    tours = [Tour.model_validate(row._asdict()) for row in tour_rows]
    articles = await fetch_articles(reader, article_condition)

    kinds_by_key: dict[str, FileKind] = {}
    for article in articles:
        kinds_by_key.update(dict.fromkeys(article.image_keys, "article"))
    for venue in venues:
        kinds_by_key.update(dict.fromkeys(venue.photo_keys, "venue"))
    for tour in tours:
        kinds_by_key.update((scene.panorama_key, "tour") for scene in tour.scenes)
    files = await list_files(reader, kinds_by_key)
    return DownloadBundle(venues=venues, tours=tours, articles=articles, files=files)


async def build_venue_bundle(reader: Reader, venue_id: UUID) -> DownloadBundle:
    bundle = await build_bundle(reader, Venue.id == venue_id, Article.venue_id == venue_id)
    if not bundle.venues:
        raise NotFoundError("venue", venue_id)
    return bundle


async def build_region_bundle(reader: Reader, region: Region) -> DownloadBundle:
    is_in_region = Venue.region == region
    return await build_bundle(reader, is_in_region, is_in_region | (Article.region == region))
