"""The JSON forms of a photo's metadata."""

from marshmallow import fields, validate

from semblante.photos.models import PHOTO_KINDS
from semblante.schemas import Schema, Timestamp


class PhotoChangeSchema(Schema):
    """The fields that a device writes."""

    application_id = fields.UUID(required=True)
    kind = fields.String(required=True, validate=validate.OneOf(PHOTO_KINDS))
    created_at = Timestamp(required=True)


class PhotoSchema(PhotoChangeSchema):
    id = fields.UUID(required=True)
    updated_at = Timestamp(required=True)
    uploaded_at = Timestamp(
        required=True, allow_none=True, metadata={"description": "Null while the server lacks the image."}
    )
