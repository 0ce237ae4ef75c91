from sqlalchemy import ColumnElement, delete
from sqlalchemy.ext.asyncio import AsyncSession

from muras.accounts.codes import consume_code
from muras.accounts.models import EmailCode, Role
from muras.accounts.schemas import CodeVerification
from muras.accounts.users import lock_user_by_email
from muras.advisory_locks import acquire_transaction_lock
from muras.media.models import Media
from muras.media.references import delete_unreferenced_media
from muras.reviews.models import PendingRatingUpdate, Review
from muras.settings import Settings


async def delete_account(session: AsyncSession, email: str) -> bool:
    """Delete the account and what is personal to it. Return False if there is none.

    The rating and file work is recorded in the same transaction, so no outage can lose it.
    """
    await session.execute(delete(EmailCode).filter_by(email=email))
    # Users who reported or blocked each other share rows, on which two deletions would deadlock.
    await acquire_transaction_lock(session, "account_deletion")
    user = await lock_user_by_email(session, email)
    if user is None:
        return False

    reviews = await session.execute(
        delete(Review).filter_by(user_id=user.id).returning(Review.venue_id, Review.photo_keys)
    )
    media_keys: list[str] = []
    for review in reviews:
        session.add(PendingRatingUpdate(venue_id=review.venue_id))
        media_keys += review.photo_keys
    is_personal: ColumnElement[bool] = Media.key.in_(media_keys)
    if user.role == Role.VISITOR:
        is_personal |= Media.owner_id == user.id
    await delete_unreferenced_media(session, is_personal)
    await session.delete(user)
    return True


async def delete_account_by_code(
    session: AsyncSession, settings: Settings, verification: CodeVerification
) -> bool:
    await consume_code(session, settings, verification)
    return await delete_account(session, verification.email)
