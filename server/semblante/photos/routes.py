"""The routes that carry a photo's bytes. Its metadata goes through `/sync` first."""

from uuid import UUID

from flask import Response, request

from semblante.accounts.authorization import get_current_user, require_role
from semblante.accounts.rate_limits import count_request
from semblante.blueprint import Blueprint
from semblante.extensions import db
from semblante.photos import service
from semblante.photos.models import Photo
from semblante.photos.schemas import PhotoSchema

MAX_UPLOAD_BYTES = 15 * 1024 * 1024
BINARY_SCHEMA = {"type": "string", "format": "binary"}

blueprint = Blueprint("photos", __name__)


@blueprint.put("/photos/<uuid:photo_id>/image")
@require_role("patient")
@blueprint.doc(requestBody={"required": True, "content": {"application/octet-stream": {"schema": BINARY_SCHEMA}}})
@blueprint.response(200, PhotoSchema)
def upload_image(photo_id: UUID) -> Photo:
    """Store a JPEG, PNG or WebP file of at most 15 MB and 50 megapixels as the image of a synced photo."""
    user_id = get_current_user().id
    count_request("PHOTO_UPLOAD_LIMIT_PER_ACCOUNT", str(user_id))
    # A slow client must not hold a database connection while its body arrives.
    db.session.close()
    request.max_content_length = MAX_UPLOAD_BYTES
    return service.store_image(user_id, photo_id, request.get_data())


@blueprint.get("/photos/<uuid:photo_id>/image")
@require_role("patient")
@blueprint.response(200, BINARY_SCHEMA, content_type="image/jpeg")
def download_image(photo_id: UUID) -> Response:
    """Return the photo with a longest side of at most 1,600 pixels."""
    return create_jpeg_response(service.read_file(get_current_user().id, photo_id, "image"))


@blueprint.get("/photos/<uuid:photo_id>/thumbnail")
@require_role("patient")
@blueprint.response(200, BINARY_SCHEMA, content_type="image/jpeg")
def download_thumbnail(photo_id: UUID) -> Response:
    """Return the photo with a longest side of at most 480 pixels."""
    return create_jpeg_response(service.read_file(get_current_user().id, photo_id, "thumbnail"))


def create_jpeg_response(content: bytes) -> Response:
    # The phone's HTTP cache would keep a copy that neither deleting the photo nor signing out removes.
    return Response(content, mimetype="image/jpeg", headers={"Cache-Control": "no-store"})
