"""Orders the writes to a patient's synced records, so that a pull by revision skips none."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, select, update
from sqlalchemy.orm import Mapped, mapped_column

from semblante.accounts.models import User
from semblante.database import Model, get_current_time
from semblante.extensions import db


class SyncedRecord(Model):
    """The columns of every record that a patient's devices pull. Subclasses index `(user_id, revision)`."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # NULL only in a clinic's anonymized copy.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    revision: Mapped[int] = mapped_column(BigInteger)
    # Decides conflicts between devices. A write to fields that no device can change must leave it as it is.
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Tombstone(Model):
    """Records that `record_id` of `collection` is permanently deleted."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    collection: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    deleted_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The record that replaced this one. Children move to it instead of being deleted.
    successor_id: Mapped[UUID | None]


def lock_user(user_id: UUID) -> None:
    """Hold the user's row lock until the transaction ends. Call it before reading records that will be changed."""
    db.session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))


def increment_revision(user_id: UUID, count: int = 1) -> int:
    """Add `count` to the user's revision and return the new value.

    The row lock that this takes lasts until the commit, so revisions become visible in ascending order.
    """
    statement = update(User).where(User.id == user_id).values(revision=User.revision + count).returning(User.revision)
    return db.session.execute(statement).scalar_one()
