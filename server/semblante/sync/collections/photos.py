"""Sync rules of photo metadata."""

from typing import Any
from uuid import UUID

from semblante.photos.models import Photo
from semblante.photos.schemas import PhotoChangeSchema, PhotoSchema
from semblante.photos.service import validate_photo_target
from semblante.sync.collection import Collection, ParentReference
from semblante.sync.collections.applications import applications


class PhotoCollection(Collection[Photo]):
    name = "photos"
    model = Photo
    record_schema = PhotoSchema()
    change_schema = PhotoChangeSchema()
    parent = ParentReference(applications, "application_id")

    def validate_change(self, user_id: UUID, record_id: UUID, values: dict[str, Any]) -> None:
        validate_photo_target(values["application_id"], [record_id])


photos = PhotoCollection()
