from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from muras.orm import Base, Timestamp, UuidPrimaryKey


class ImageType(StrEnum):
    PHOTO = "photo"
    PANORAMA = "panorama"


class MediaSize(StrEnum):
    THUMBNAIL = "thumbnail"
    PREVIEW = "preview"
    FULL = "full"


class Media(Base):
    __tablename__ = "media"

    key: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    image_type: Mapped[ImageType]
    thumbnail_byte_count: Mapped[int]
    preview_byte_count: Mapped[int]
    full_byte_count: Mapped[int]
    created_at: Mapped[Timestamp]


class PendingFileDeletion(Base):
    """The key of a deleted image or a failed upload, whose files the worker has yet to remove."""

    __tablename__ = "pending_file_deletions"

    id: Mapped[UuidPrimaryKey]
    key: Mapped[str]
