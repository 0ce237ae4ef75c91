from io import BytesIO
from uuid import uuid4

from PIL import Image

from muras.media.models import Media
from tests.factories.rows import insert_row


def create_media(db, **overrides):
    """Insert the row alone. Use `upload_image` when a test needs the files too."""
    defaults = {
        "key": uuid4().hex,
        "image_type": "photo",
        "thumbnail_byte_count": 1_000,
        "preview_byte_count": 20_000,
        "full_byte_count": 300_000,
    }
    return insert_row(db, Media, defaults, overrides)


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_jpeg(size=(64, 48)):
    return encode_image(Image.new("RGB", size, "teal"))


def post_image(client, headers, content, image_type="photo"):
    files = {"file": ("a.jpg", content, "image/jpeg")}
    return client.post("/media", headers=headers, files=files, data={"imageType": image_type})


def upload_image(client, headers):
    return post_image(client, headers, build_jpeg()).raise_for_status().json()["key"]
