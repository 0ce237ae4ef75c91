from dataclasses import dataclass, field
from pathlib import Path
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.records import derive_id
from muras.media.models import ImageType, Media, MediaSize
from muras.media.renditions import Renditions, create_renditions
from muras.media.service import store_image
from muras.media.storage import get_file_path, write_files

IMAGES_DIRECTORY = Path(__file__).parent / "images"
DIRECTORIES_BY_IMAGE_TYPE = {
    ImageType.PHOTO: IMAGES_DIRECTORY / "covers",
    ImageType.PANORAMA: IMAGES_DIRECTORY / "panoramas",
}


@dataclass
class ImageLoader:
    """Stores demo images as uploads, and encodes each file at most once."""

    session: AsyncSession
    media_directory: Path
    renditions_by_path: dict[Path, Renditions] = field(default_factory=dict)

    async def add_image(
        self, file_name: str, image_type: ImageType = ImageType.PHOTO, owner_id: UUID | None = None
    ) -> str:
        """Return the media key of `file_name`. Each `owner_id` gets a copy of its own."""
        key = derive_id(image_type, file_name, str(owner_id)).hex
        if await self.session.get(Media, key) is None:
            await store_image(
                self.session,
                self.media_directory,
                self.encode_image(file_name, image_type),
                key=key,
                image_type=image_type,
                owner_id=owner_id,
            )
        elif not self.has_files(key):
            # A new checkout can reuse a database, but its media directory starts empty.
            await write_files(self.media_directory, key, self.encode_image(file_name, image_type))
        return key

    async def add_photos(self, file_names: list[str], owner_id: UUID | None = None) -> list[str]:
        return [await self.add_image(file_name, owner_id=owner_id) for file_name in file_names]

    def has_files(self, key: str) -> bool:
        return all(get_file_path(self.media_directory, key, size).exists() for size in MediaSize)

    def encode_image(self, file_name: str, image_type: ImageType) -> Renditions:
        path = DIRECTORIES_BY_IMAGE_TYPE[image_type] / file_name
        if path not in self.renditions_by_path:
            self.renditions_by_path[path] = create_renditions(path.read_bytes(), image_type)
        return self.renditions_by_path[path]
