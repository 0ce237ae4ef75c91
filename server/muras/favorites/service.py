from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.models import User
from muras.accounts.users import lock_user
from muras.content.visibility import IS_PUBLIC_VENUE
from muras.favorites.models import Favorite
from muras.favorites.schemas import FavoritePage
from muras.newest_first_paging import fetch_page, order_newest_first
from muras.paging import PageQuery
from muras.venues.models import Venue
from muras.venues.references import IS_LISTED_VENUE, VENUE_SUMMARY, check_venue_published

SELECT_FAVORITES = order_newest_first(
    select(
        Favorite.venue_id,
        Favorite.venue_id.label("id"),
        Favorite.created_at,
        IS_PUBLIC_VENUE.label("is_available"),
        VENUE_SUMMARY,
    )
    .join_from(Favorite, Venue)
    .where(Favorite.user_id == bindparam("user_id"), IS_LISTED_VENUE),
    Favorite.created_at,
    Favorite.venue_id,
)


async def list_favorites(session: AsyncSession, user: User, query: PageQuery) -> FavoritePage:
    return await fetch_page(session, FavoritePage, SELECT_FAVORITES, query, user_id=user.id)


async def add_favorite(session: AsyncSession, user: User, venue_id: UUID) -> None:
    await lock_user(session, user)
    await check_venue_published(session, venue_id)
    await session.merge(Favorite(user_id=user.id, venue_id=venue_id))


async def remove_favorite(session: AsyncSession, user: User, venue_id: UUID) -> None:
    await session.execute(delete(Favorite).filter_by(user_id=user.id, venue_id=venue_id))
