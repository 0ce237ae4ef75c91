import random
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from muras.media.models import ImageType, MediaSize
from muras.media.renditions import create_renditions
from tests.factories.media import build_jpeg, encode_image


def render_image(content, image_type=ImageType.PHOTO, size=MediaSize.FULL):
    return Image.open(BytesIO(create_renditions(content, image_type)[size]))


def build_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (42.0, 52.0, 0.0)}
    return exif


def build_noise(size):
    return encode_image(
        Image.frombytes("RGB", size, random.Random(0).randbytes(size[0] * size[1] * 3)), "PNG"
    )


def test_rotated_phone_photo_is_stored_upright_without_metadata():
    photo = Image.new("RGB", (4032, 3024))

    image = render_image(encode_image(photo, exif=build_exif(6), comment="home", xmp=b"<x/>"))

    assert image.size == (1536, 2048)
    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("orientation", "expected_position"),
    [
        (1, (0, 0)),
        (2, (48, 0)),
        (3, (48, 16)),
        (4, (0, 16)),
        (5, (0, 0)),
        (6, (16, 0)),
        (7, (16, 48)),
        (8, (0, 48)),
        (9, (0, 0)),
    ],
)
def test_orientation_moves_the_top_left_corner(orientation, expected_position):
    photo = Image.new("L", (64, 32))
    photo.paste(255, (0, 0, 16, 16))

    image = render_image(encode_image(photo, exif=build_exif(orientation)))

    assert image.point(lambda value: 255 * (value > 128)).getbbox()[:2] == expected_position


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("L", 128, "JPEG", (128, 128, 128)),
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
        ("1", 1, "PNG", (255, 255, 255)),
        ("P", (0, 0, 255), "PNG", (0, 0, 255)),
        ("I;16", 32896, "PNG", (128, 128, 128)),
        ("LA", (0, 0), "PNG", (255, 255, 255)),
        ("RGBA", (0, 0, 0, 128), "PNG", (127, 127, 127)),
    ],
)
def test_color_mode_becomes_rgb_on_white(mode, color, image_format, expected_color):
    image = render_image(encode_image(Image.new(mode, (16, 16), color), image_format))

    assert image.getpixel((8, 8)) == pytest.approx(expected_color, abs=2)


def test_color_profile_is_converted_to_srgb():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    # Exchanging the two tag names gives a profile in which the first channel is blue.
    profile = srgb_profile.replace(b"rXYZ", b"????").replace(b"bXYZ", b"rXYZ")
    profile = profile.replace(b"????", b"bXYZ")

    image = render_image(encode_image(Image.new("RGB", (16, 16), "red"), icc_profile=profile))

    assert image.getpixel((8, 8)) == pytest.approx((0, 0, 255), abs=3)


@pytest.mark.parametrize("metadata", [{"icc_profile": b"broken"}, {"exif": b"Exif\0\0broken"}])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_malformed_metadata_is_ignored(image_format, metadata):
    content = encode_image(Image.new("RGB", (16, 8)), image_format, **metadata)

    assert render_image(content).size == (16, 8)


def test_multi_picture_jpeg_gives_its_first_frame():
    first, second = Image.new("L", (16, 16), 255), Image.new("L", (16, 16), 0)

    image = render_image(encode_image(first, "MPO", save_all=True, append_images=[second]))

    assert image.getpixel((8, 8)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("image_type", "source_size", "expected_sizes"),
    [
        (ImageType.PHOTO, (4000, 3000), [(440, 330), (1280, 960), (2048, 1536)]),
        (ImageType.PHOTO, (100, 50), [(100, 50), (100, 50), (100, 50)]),
        (ImageType.PHOTO, (9000, 1), [(660, 1), (1280, 1), (2048, 1)]),
        (ImageType.PANORAMA, (5660, 2830), [(228, 152), (1024, 512), (4096, 2048)]),
        (ImageType.PANORAMA, (2049, 1020), [(228, 152), (1024, 512), (2048, 1024)]),
    ],
)
def test_each_size_is_scaled_to_its_dimensions(image_type, source_size, expected_sizes):
    renditions = create_renditions(build_jpeg(source_size), image_type)

    assert [Image.open(BytesIO(renditions[size])).size for size in MediaSize] == expected_sizes


@pytest.mark.parametrize(
    ("image_type", "size", "max_bytes"),
    [
        (ImageType.PHOTO, MediaSize.THUMBNAIL, 30_000),
        (ImageType.PANORAMA, MediaSize.THUMBNAIL, 6_000),
        (ImageType.PANORAMA, MediaSize.PREVIEW, 70_000),
    ],
)
def test_noise_stays_within_the_byte_budget(image_type, size, max_bytes):
    assert len(create_renditions(build_noise((1024, 512)), image_type)[size]) <= max_bytes
