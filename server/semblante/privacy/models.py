"""The export archive: a ZIP file with the data export and the photos."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from semblante.database import Model, get_current_time

ARCHIVE_STATUSES = ("pending", "ready", "failed")
ARCHIVE_LIFETIME = timedelta(days=1)
ARCHIVE_BUILD_TIMEOUT = timedelta(minutes=15)


class ExportArchive(Model):
    __tablename__ = "export_archives"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    requested_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # NULL until the job has stored every chunk.
    byte_count: Mapped[int | None] = mapped_column(BigInteger)

    @property
    def expires_at(self) -> datetime:
        return self.requested_at + ARCHIVE_LIFETIME

    @property
    def status(self) -> str:
        """Derived from the time, because a worker that is killed cannot record its failure."""
        if self.byte_count is not None:
            return "ready"
        return "failed" if get_current_time() - self.requested_at > ARCHIVE_BUILD_TIMEOUT else "pending"


class ExportArchiveChunk(Model):
    """A part of an archive, so that neither the job nor a download holds the whole file in memory."""

    __tablename__ = "export_archive_chunks"

    archive_id: Mapped[UUID] = mapped_column(ForeignKey("export_archives.id", ondelete="CASCADE"), primary_key=True)
    byte_offset: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    content: Mapped[bytes]
