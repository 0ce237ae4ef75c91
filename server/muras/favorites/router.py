from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from muras.accounts.dependencies import CurrentUser
from muras.database import DatabaseSession
from muras.favorites import service
from muras.favorites.schemas import FavoritePage
from muras.paging import PageQuery

router = APIRouter(prefix="/me/favorites", tags=["favorites"])

VenueId = Annotated[UUID, Path(alias="venueId")]


@router.get("")
async def list_favorites(
    query: Annotated[PageQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> FavoritePage:
    return await service.list_favorites(session, user, query)


@router.put("/{venueId}", status_code=204)
async def add_favorite(venue_id: VenueId, user: CurrentUser, session: DatabaseSession) -> None:
    await service.add_favorite(session, user, venue_id)


@router.delete("/{venueId}", status_code=204)
async def remove_favorite(venue_id: VenueId, user: CurrentUser, session: DatabaseSession) -> None:
    await service.remove_favorite(session, user, venue_id)
