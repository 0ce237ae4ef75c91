"""What reviews and favorites need of the venue that they refer to."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from muras.content.models import ContentStatus
from muras.content.visibility import IS_PUBLIC_VENUE
from muras.errors import NotFoundError
from muras.reader import Reader
from muras.venues.models import Venue
from muras.venues.queries import SUMMARY_COLUMNS

VENUE_SUMMARY = Bundle[Any]("venue", *SUMMARY_COLUMNS)
# A user's own lists show an unpublished venue as unavailable, but never a draft.
IS_LISTED_VENUE = Venue.status != ContentStatus.DRAFT

SELECT_PUBLIC_VENUE_ID = select(Venue.id).where(Venue.id == bindparam("venue_id"), IS_PUBLIC_VENUE)


async def check_venue_published(source: Reader | AsyncSession, venue_id: UUID) -> None:
    if await source.scalar(SELECT_PUBLIC_VENUE_ID, {"venue_id": venue_id}) is None:
        raise NotFoundError("venue", venue_id)
