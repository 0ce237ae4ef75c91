from fastapi import APIRouter

from muras.database import ReadConnection
from muras.downloads.schemas import DownloadBundle
from muras.downloads.service import build_region_bundle, build_venue_bundle
from muras.parameters import PathId
from muras.venues.models import Region

router = APIRouter(prefix="/downloads", tags=["downloads"])


@router.get("/venues/{id}")
async def get_venue_bundle(venue_id: PathId, connection: ReadConnection) -> DownloadBundle:
    return await build_venue_bundle(connection, venue_id)


@router.get("/regions/{region}")
async def get_region_bundle(region: Region, connection: ReadConnection) -> DownloadBundle:
    return await build_region_bundle(connection, region)
