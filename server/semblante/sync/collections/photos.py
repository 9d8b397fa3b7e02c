"""Sync rules of photo metadata."""

from collections import Counter
from uuid import UUID

from sqlalchemy import select

from semblante.errors import ApiError
from semblante.extensions import db
from semblante.photos.models import Photo
from semblante.photos.schemas import PhotoChangeSchema, PhotoSchema
from semblante.photos.service import validate_photo_count
from semblante.sync.bulk import Row, match_ids
from semblante.sync.collection import ChildQuota, Collection, ParentReference
from semblante.sync.collections.applications import applications


class PhotoQuota(ChildQuota):
    def __init__(self, application_ids: set[UUID]) -> None:
        statement = select(Photo.id, Photo.application_id).where(match_ids(Photo.application_id, application_ids))
        self.application_ids_by_photo: dict[UUID, UUID] = dict(db.session.execute(statement).all())
        self.photo_counts = Counter(self.application_ids_by_photo.values())

    def add_child(self, parent: Row, record_id: UUID) -> None:
        application_id = parent["id"]
        if parent["status"] != "confirmed":
            raise ApiError(422, "application_not_in_history", "Only a confirmed application can have photos.")
        if self.application_ids_by_photo.get(record_id) != application_id:
            validate_photo_count(self.photo_counts[application_id] + 1)
            self.remove_child(record_id)
            self.application_ids_by_photo[record_id] = application_id
            self.photo_counts[application_id] += 1

    def remove_child(self, record_id: UUID) -> None:
        if application_id := self.application_ids_by_photo.pop(record_id, None):
            self.photo_counts[application_id] -= 1


class PhotoCollection(Collection):
    name = "photos"
    model = Photo
    record_schema = PhotoSchema()
    change_schema = PhotoChangeSchema()
    parent = ParentReference(applications, "application_id")

    def create_child_quota(self, parent_ids: set[UUID]) -> ChildQuota:
        return PhotoQuota(parent_ids)


photos = PhotoCollection()
