"""Encodes an upload as one JPEG for each MediaSize."""

from io import BytesIO

from PIL import Image, ImageOps

from muras.errors import ApplicationError, ErrorCode
from muras.media.decoding import decode_image, fit_size
from muras.media.models import ImageType, MediaSize

Renditions = dict[MediaSize, bytes]

PHOTO_EDGE_PX = 2048
PHOTO_PREVIEW_EDGE_PX = 1280
# A 110 dp tile on a screen with 3 pixels per dp.
PHOTO_THUMBNAIL_SHORT_EDGE_PX = 330
PHOTO_THUMBNAIL_LONG_EDGE_PX = 660
PHOTO_THUMBNAIL_MAX_BYTES = 30_000

PANORAMA_WIDTH_PX = 4096
PANORAMA_PREVIEW_WIDTH_PX = 1024
PANORAMA_PREVIEW_MAX_BYTES = 70_000
PANORAMA_THUMBNAIL_SIZE = (228, 152)
PANORAMA_THUMBNAIL_MAX_BYTES = 6_000
# Stitching software often misses 2:1 by a few pixels.
PANORAMA_RATIO_TOLERANCE = 0.02

FULL_QUALITY = 85
PREVIEW_QUALITY = 80
BUDGET_QUALITIES = (80, 70, 60, 50, 40, 30, 20, 10)


def create_renditions(content: bytes, image_type: ImageType) -> Renditions:
    """CPU-bound: call it outside the event loop."""
    if image_type is ImageType.PANORAMA:
        return create_panorama_renditions(decode_image(content, PANORAMA_WIDTH_PX))
    return create_photo_renditions(decode_image(content, PHOTO_EDGE_PX))


def create_photo_renditions(image: Image.Image) -> Renditions:
    preview = shrink_image(image, PHOTO_PREVIEW_EDGE_PX)
    scale = min(1, PHOTO_THUMBNAIL_SHORT_EDGE_PX / min(preview.size))
    width, height = (
        min(round(edge * scale), PHOTO_THUMBNAIL_LONG_EDGE_PX) for edge in preview.size
    )
    thumbnail = ImageOps.fit(preview, (width, height), Image.Resampling.LANCZOS)
    return {
        MediaSize.FULL: encode_jpeg(image, FULL_QUALITY),
        MediaSize.PREVIEW: encode_jpeg(preview, PREVIEW_QUALITY),
        MediaSize.THUMBNAIL: encode_within_budget(thumbnail, PHOTO_THUMBNAIL_MAX_BYTES),
    }


def create_panorama_renditions(image: Image.Image) -> Renditions:
    ratio = image.width / image.height
    if abs(ratio - 2) > PANORAMA_RATIO_TOLERANCE:
        raise ApplicationError(
            ErrorCode.INVALID_PANORAMA_RATIO,
            f"a panorama's aspect ratio must be 2:1; file has {ratio:.2f}:1",
        )
    full = image.resize((image.width // 2 * 2, image.width // 2), Image.Resampling.LANCZOS)
    preview = shrink_image(full, PANORAMA_PREVIEW_WIDTH_PX)
    # The central 90 by 60 degrees.
    center_box = (full.width * 3 / 8, full.height / 3, full.width * 5 / 8, full.height * 2 / 3)
    thumbnail = full.resize(PANORAMA_THUMBNAIL_SIZE, Image.Resampling.LANCZOS, center_box)
    return {
        MediaSize.FULL: encode_jpeg(full, FULL_QUALITY),
        MediaSize.PREVIEW: encode_within_budget(preview, PANORAMA_PREVIEW_MAX_BYTES),
        MediaSize.THUMBNAIL: encode_within_budget(thumbnail, PANORAMA_THUMBNAIL_MAX_BYTES),
    }


def shrink_image(image: Image.Image, max_edge_px: int) -> Image.Image:
    return image.resize(fit_size(image.size, max_edge_px), Image.Resampling.LANCZOS)


def encode_within_budget(image: Image.Image, max_bytes: int) -> bytes:
    """Lower the quality, and as a last resort the resolution, until the JPEG fits `max_bytes`."""
    for quality in BUDGET_QUALITIES:
        content = encode_jpeg(image, quality)
        if len(content) <= max_bytes:
            return content
    return encode_within_budget(image.reduce(2), max_bytes)


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return output.getvalue()
