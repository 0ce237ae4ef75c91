"""Decodes an untrusted upload into upright sRGB pixels without metadata."""

import struct
from contextlib import suppress
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

from muras.errors import ApplicationError, ErrorCode

MAX_PIXEL_COUNT = 64_000_000
# JPEG's own limit. A PNG of one row or column would otherwise take gigabytes to resample.
MAX_EDGE_PX = 65_535
STRIP_HEIGHT_PX = 256

# open_image enforces MAX_PIXEL_COUNT, which is stricter than Pillow's own limit.
Image.MAX_IMAGE_PIXELS = None

# ImageOps.exif_transpose rewrites the EXIF block, and fails on some cameras' malformed tags.
TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def decode_image(content: bytes, max_edge_px: int) -> Image.Image:
    """Return the JPEG or PNG in `content` as RGB, with no edge longer than `max_edge_px`."""
    try:
        source = open_image(content)
        image = load_resized(source, fit_size(source.size, max_edge_px))
    except (OSError, SyntaxError, ValueError) as error:
        raise ApplicationError(ErrorCode.INVALID_IMAGE, "file is truncated or corrupt") from error

    image = convert_to_srgb(image, source.info.get("icc_profile"))
    if (transpose := find_transpose(source)) is not None:
        image = image.transpose(transpose)
    # The JPEG encoder copies comments from `info` into its output.
    image.info = {}
    return image


def open_image(content: bytes) -> Image.Image:
    """Read the header only, so that an oversized image is refused before it is decoded."""
    try:
        image = Image.open(BytesIO(content), formats=("JPEG", "PNG"))
    except UnidentifiedImageError as error:
        raise ApplicationError(
            ErrorCode.UNSUPPORTED_MEDIA_TYPE, "file must be a JPEG or PNG image"
        ) from error
    if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_EDGE_PX:
        raise ApplicationError(
            ErrorCode.IMAGE_TOO_LARGE,
            f"file has {image.width}x{image.height} pixels; "
            f"the limits are {MAX_PIXEL_COUNT} in all and {MAX_EDGE_PX} on an edge",
        )
    return image


def load_resized(source: Image.Image, size: tuple[int, int]) -> Image.Image:
    """Narrow `source` strip by strip, so that its full-size pixels are never copied."""
    # draft() makes the JPEG decoder skip resolution that the resize would discard.
    source.draft(None, size)
    width, _ = size
    narrowed = Image.new(crop_opaque_strip(source, 0).mode, (width, source.height))
    for top in range(0, source.height, STRIP_HEIGHT_PX):
        strip = crop_opaque_strip(source, top)
        narrowed.paste(resize_image(strip, (width, strip.height)), (0, top))
    return resize_image(narrowed, size)


def crop_opaque_strip(source: Image.Image, top: int) -> Image.Image:
    bottom = min(top + STRIP_HEIGHT_PX, source.height)
    return remove_alpha(expand_mode(source.crop((0, top, source.width, bottom))))


def resize_image(image: Image.Image, size: tuple[int, int]) -> Image.Image:
    return image.resize(size, Image.Resampling.LANCZOS, reducing_gap=3)


def find_transpose(image: Image.Image) -> Image.Transpose | None:
    """Return what turns `image` upright. An unreadable EXIF block counts as absent."""
    try:
        return TRANSPOSE_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except (SyntaxError, ValueError, struct.error):
        return None


def fit_size(size: tuple[int, int], max_edge_px: int) -> tuple[int, int]:
    """Scale `size` down, never up, until its long edge is at most `max_edge_px`."""
    width, height = size
    scale = min(1, max_edge_px / max(size))
    return max(1, round(width * scale)), max(1, round(height * scale))


def expand_mode(image: Image.Image) -> Image.Image:
    """Convert to a mode with 8-bit channels, which resampling and color management need."""
    if image.mode == "I;16":
        # convert() alone clips 16-bit values to 255 instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data and image.mode != "RGBA":
        return image.convert("RGBA")
    if image.mode in ("1", "P"):
        return image.convert("RGB")
    return image


def remove_alpha(image: Image.Image) -> Image.Image:
    if image.mode != "RGBA":
        return image
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image)
    return background


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if icc_profile:
        # An unusable profile is ignored, as browsers do: the pixels themselves are intact.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            converted = ImageCms.profileToProfile(
                image, BytesIO(icc_profile), srgb_profile, outputMode="RGB"
            )
            image = converted or image
    return image.convert("RGB")
