from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.content_files import read_items
from dev.seed.images import ImageLoader
from dev.seed.records import add_missing_record, derive_id, derive_venue_id
from muras.content.inputs import LocalizedTitle
from muras.content.kinds import TOURS
from muras.content.models import ContentStatus
from muras.media.models import ImageType
from muras.schemas import Schema
from muras.tours.editor_schemas import SceneInput, TourCreate
from muras.tours.schemas import Hotspot


class DemoHotspot(Schema):
    to_scene: str
    yaw: float
    pitch: float


class DemoScene(Schema):
    slug: str
    title: LocalizedTitle
    panorama: str
    initial_yaw: float
    hotspots: list[DemoHotspot]


class DemoTour(Schema):
    venue: str
    scenes: list[DemoScene]


async def add_tours(session: AsyncSession, images: ImageLoader) -> None:
    for tour in read_items("tours.json", list[DemoTour]):
        data = TourCreate(
            venue_id=derive_venue_id(tour.venue),
            scenes=[await build_scene(images, scene) for scene in tour.scenes],
            status=ContentStatus.PUBLISHED,
        )
        await add_missing_record(session, TOURS, tour.venue, data)


async def build_scene(images: ImageLoader, scene: DemoScene) -> SceneInput:
    return SceneInput(
        id=derive_id("scene", scene.slug),
        title=scene.title,
        panorama_key=await images.add_image(scene.panorama, ImageType.PANORAMA),
        initial_yaw=scene.initial_yaw,
        hotspots=[
            Hotspot(
                to_scene_id=derive_id("scene", hotspot.to_scene),
                yaw=hotspot.yaw,
                pitch=hotspot.pitch,
            )
            for hotspot in scene.hotspots
        ],
    )
