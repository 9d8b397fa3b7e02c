"""A photo's metadata and its bytes. The tables are separate, so that sync never loads an image."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from semblante.accounts.revisions import SyncedRecord
from semblante.database import Model

PHOTO_KINDS = ("before", "after", "label")


class Photo(SyncedRecord):
    __tablename__ = "photos"
    __table_args__ = (Index(None, "user_id", "revision"),)

    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id", ondelete="CASCADE"), index=True)
    kind: Mapped[str]
    created_at: Mapped[datetime]
    # NULL while the photo has no PhotoFile.
    uploaded_at: Mapped[datetime | None]


class PhotoFile(Model):
    """Two JPEG files without metadata. They never change, so a device can cache them until the photo is deleted."""

    __tablename__ = "photo_files"

    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id", ondelete="CASCADE"), primary_key=True)
    image: Mapped[bytes]
    thumbnail: Mapped[bytes]
