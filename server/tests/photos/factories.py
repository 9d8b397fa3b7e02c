"""Builds photo records and image files."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.factories import create_timestamp


def build_photo(application, **overrides):
    timestamps = {"createdAt": create_timestamp(), "updatedAt": create_timestamp()}
    return {"id": str(uuid4()), "applicationId": application["id"], "kind": "before", **timestamps, **overrides}


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "red")).save(output, image_format, **options)
    return output.getvalue()


def upload_image(device, photo, content):
    return device.put(f"/photos/{photo['id']}/image", data=content, content_type="application/octet-stream")


def add_photo(device, application):
    """Push a photo of `application`, upload its image, and return the record."""
    photo = build_photo(application)
    device.push_changes(photos=[photo])
    response = upload_image(device, photo, encode_image())
    assert response.status_code == 200, response.json
    return photo
