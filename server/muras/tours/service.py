from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.content.kinds import TOURS
from muras.content.saving import create_record, lock_record, update_record
from muras.errors import ApplicationError, ErrorCode
from muras.tours.editor_schemas import TourCreate, TourUpdate
from muras.tours.models import Tour
from muras.venues.models import Venue


async def check_venue_has_no_other_tour(
    session: AsyncSession, venue_id: UUID, tour_id: UUID | None
) -> None:
    # The venue's row lock makes a simultaneous save wait, and then find this tour.
    await session.get(Venue, venue_id, with_for_update={"key_share": True})
    other_id = await session.scalar(select(Tour.id).where(Tour.venue_id == venue_id))
    if other_id not in (None, tour_id):
        raise ApplicationError(ErrorCode.TOUR_EXISTS, f"Venue {venue_id} has the tour {other_id}")


async def create_tour(
    session: AsyncSession, data: TourCreate, editor_id: UUID | None, tour_id: UUID | None = None
) -> Tour:
    await check_venue_has_no_other_tour(session, data.venue_id, tour_id)
    return await create_record(session, TOURS, data, editor_id, tour_id)


async def update_tour(
    session: AsyncSession, tour_id: UUID, data: TourUpdate, editor_id: UUID | None
) -> None:
    tour = await lock_record(session, TOURS, tour_id, data.version)
    if data.venue_id != tour.venue_id:
        await check_venue_has_no_other_tour(session, data.venue_id, tour_id)
    await update_record(session, TOURS, tour, data, editor_id)
