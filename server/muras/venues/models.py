from enum import StrEnum

from sqlalchemy import BigInteger, Index, Integer
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from muras.content.models import ContentStatus, SearchText, Version
from muras.orm import Base, TextList, Timestamp, Translations, UuidPrimaryKey


class VenueType(StrEnum):
    MUSEUM = "museum"
    THEATER = "theater"
    GALLERY = "gallery"
    WORKSHOP = "workshop"
    CREATIVE_SPACE = "creative_space"
    MONUMENT = "monument"


class Region(StrEnum):
    BISHKEK = "bishkek"
    OSH_CITY = "osh_city"
    BATKEN = "batken"
    CHUY = "chuy"
    ISSYK_KUL = "issyk_kul"
    JALAL_ABAD = "jalal_abad"
    NARYN = "naryn"
    OSH_REGION = "osh_region"
    TALAS = "talas"


class Venue(Base):
    __tablename__ = "venues"
    __table_args__ = (Index(None, "updated_at", "id"), Index(None, "lat", "lon", "id"))

    id: Mapped[UuidPrimaryKey]
    name: Mapped[Translations]
    type: Mapped[VenueType]
    region: Mapped[Region]
    lat: Mapped[float]
    lon: Mapped[float]
    description: Mapped[Translations]
    address: Mapped[Translations]
    hours: Mapped[Translations]
    phone: Mapped[str | None]
    website: Mapped[str | None]
    photo_keys: Mapped[TextList]
    search_aliases: Mapped[TextList]
    status: Mapped[ContentStatus]
    rating_avg: Mapped[float] = mapped_column(default=0.0)
    review_count: Mapped[int] = mapped_column(default=0)
    rating_counts: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=lambda: [0] * 5)
    search_text: Mapped[SearchText]
    version: Mapped[Version]
    missing_languages: Mapped[TextList]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]


class CatalogRevision(Base):
    """One row, which triggers rewrite in every transaction that changes a venue or a tour."""

    __tablename__ = "catalog_revision"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    transaction_id: Mapped[int] = mapped_column(BigInteger)
