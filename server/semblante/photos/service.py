"""Stores, reads, moves and deletes photos."""

from typing import Literal
from uuid import UUID

from sqlalchemy import select

from semblante.accounts.events import emit_change_event
from semblante.accounts.revisions import increment_revision, lock_user
from semblante.database import get_current_time, get_time_after
from semblante.errors import ApiError, NotFoundError
from semblante.extensions import db
from semblante.photos.images import encode_photo
from semblante.photos.models import Photo, PhotoFile

MAX_PHOTOS_PER_APPLICATION = 6

Variant = Literal["image", "thumbnail"]


def get_own_photo(user_id: UUID, photo_id: UUID) -> Photo:
    photo = db.session.get(Photo, photo_id, populate_existing=True)
    if photo is None or photo.user_id != user_id:
        raise NotFoundError("photo")
    return photo


def store_image(user_id: UUID, photo_id: UUID, content: bytes) -> Photo:
    """Store `content` as the photo's image. A photo that already has one keeps it, so a retry changes nothing."""
    photo = get_own_photo(user_id, photo_id)
    if photo.uploaded_at is not None:
        return photo
    encoded_photo = encode_photo(content)

    # Encoding runs without the lock, so another request may have deleted or uploaded the photo meanwhile.
    lock_user(user_id)
    photo = get_own_photo(user_id, photo_id)
    if photo.uploaded_at is None:
        db.session.add(PhotoFile(photo_id=photo_id, image=encoded_photo.image, thumbnail=encoded_photo.thumbnail))
        photo.revision = increment_revision(user_id)
        photo.uploaded_at = get_current_time()
    db.session.commit()
    emit_change_event(user_id)
    return photo


def read_file(user_id: UUID, photo_id: UUID, variant: Variant) -> bytes:
    statement = select(getattr(PhotoFile, variant)).join(Photo).where(Photo.id == photo_id, Photo.user_id == user_id)
    content: bytes | None = db.session.scalar(statement)
    if content is None:
        raise NotFoundError(variant)
    return content


def validate_photo_count(photo_count: int) -> None:
    if photo_count > MAX_PHOTOS_PER_APPLICATION:
        raise ApiError(422, "photo_limit_reached", f"An application has at most {MAX_PHOTOS_PER_APPLICATION} photos.")


def move_photos(user_id: UUID, source_application_id: UUID, target_application_id: UUID) -> None:
    """Move the photos between two of the user's applications. The caller holds the user's lock, and commits.

    Call it before allocating the revision of the source's tombstone, which removes the photos left on a device.
    """
    application_ids = (source_application_id, target_application_id)
    photos = db.session.scalars(select(Photo).where(Photo.application_id.in_(application_ids))).all()
    validate_photo_count(len(photos))
    moved_photos = [photo for photo in photos if photo.application_id == source_application_id]
    end_revision = increment_revision(user_id, len(moved_photos))
    for index, photo in enumerate(moved_photos):
        photo.revision = end_revision - index
        photo.application_id = target_application_id
        photo.updated_at = get_time_after(photo.updated_at)
    db.session.flush()
