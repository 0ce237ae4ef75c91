from fastapi import APIRouter, Request

from muras.database import get_reader
from muras.downloads.schemas import DownloadBundle
from muras.downloads.service import build_region_bundle, build_venue_bundle
from muras.parameters import PathId
from muras.venues.models import Region

router = APIRouter(prefix="/downloads", tags=["downloads"])


@router.get("/venues/{id}")
async def get_venue_bundle(venue_id: PathId, request: Request) -> DownloadBundle:
    return await build_venue_bundle(get_reader(request), venue_id)


@router.get("/regions/{region}")
async def get_region_bundle(region: Region, request: Request) -> DownloadBundle:
    return await build_region_bundle(get_reader(request), region)
