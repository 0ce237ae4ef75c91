import asyncio
from itertools import count

from sqlalchemy import select

from muras.reader import Reader, acquire_with_timeout
from muras.venues.catalog import Catalog
from muras.venues.catalog_refresh import refresh_catalog
from muras.venues.models import CatalogRevision

SELECT_REVISION = select(CatalogRevision.transaction_id)


class CatalogCache:
    """Keeps one catalog, and never returns it without the changes that any process has committed.

    Every caller waits for a read of the revision that began after its call. Callers that wait
    together share that read, so concurrent requests cost a few queries.
    """

    def __init__(self, reader: Reader) -> None:
        self._reader = reader
        self._lock = asyncio.Lock()
        self._sequence = count()
        self._check_number = -1
        self._revision: int | None = None
        self._catalog = Catalog()

    async def get_catalog(self) -> Catalog:
        """Use the result before the next `await`, during which another caller may update it."""
        call_number = next(self._sequence)
        # The read has the driver's timeout: cancelling it would wait for PostgreSQL to agree.
        await acquire_with_timeout(self._lock)
        try:
            if self._revision is None or self._check_number < call_number:
                check_number = next(self._sequence)
                await self._check_revision()
                self._check_number = check_number
            return self._catalog
        finally:
            self._lock.release()

    async def _check_revision(self) -> None:
        # Read first, so that the rows are never older than the revision that labels them.
        revision = (await self._reader.execute(SELECT_REVISION)).scalar_one()
        if revision != self._revision:
            # A refresh that fails midway leaves a catalog that matches no revision.
            self._revision = None
            await refresh_catalog(self._reader, self._catalog)
            self._revision = revision
