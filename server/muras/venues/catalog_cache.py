import asyncio
from itertools import count

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine

from muras.content.visibility import IS_PUBLIC_VENUE
from muras.database import POOL_TIMEOUT_SECONDS
from muras.errors import ApplicationError, ErrorCode
from muras.json_rows import select_as_json
from muras.venues.catalog import Catalog, build_catalog
from muras.venues.models import CatalogRevision, Venue
from muras.venues.queries import SUMMARY_COLUMNS

SELECT_REVISION = select(CatalogRevision.transaction_id)
SELECT_VENUES_JSON = select_as_json(
    select(*SUMMARY_COLUMNS, Venue.search_aliases)
    .where(IS_PUBLIC_VENUE)
    .order_by(Venue.created_at, Venue.id)
)


class CatalogCache:
    """Keeps one catalog, and never returns it after any process has committed a change.

    Every caller waits for a read of the revision that began after its call. Callers that wait
    together share that read, so concurrent requests cost a few queries.
    """

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self._lock = asyncio.Lock()
        self._sequence = count()
        self._refresh_number = -1
        self._catalog: Catalog | None = None

    async def get_catalog(self) -> Catalog:
        call_number = next(self._sequence)
        await self._acquire_lock()
        try:
            if self._catalog is None or self._refresh_number < call_number:
                refresh_number = next(self._sequence)
                self._catalog = await self._load_catalog()
                self._refresh_number = refresh_number
            return self._catalog
        finally:
            self._lock.release()

    async def _acquire_lock(self) -> None:
        # The read has the driver's timeout: cancelling it would wait for PostgreSQL to agree.
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self._lock.acquire()
        except TimeoutError:
            message = f"The catalog was not read within {POOL_TIMEOUT_SECONDS} seconds"
            raise ApplicationError(ErrorCode.SERVICE_UNAVAILABLE, message) from None

    async def _load_catalog(self) -> Catalog:
        async with self._engine.connect() as connection:
            # Read first, so that the rows are never older than the revision that labels them.
            revision = (await connection.execute(SELECT_REVISION)).scalar_one()
            if self._catalog and self._catalog.revision == revision:
                return self._catalog
            rows = (await connection.scalars(SELECT_VENUES_JSON)).all()
        previous_index = self._catalog.search_index if self._catalog else None
        return await asyncio.to_thread(build_catalog, revision, rows, previous_index)
