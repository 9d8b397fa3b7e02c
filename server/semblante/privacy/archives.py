"""Builds, serves and expires export archives."""

from collections.abc import Iterator
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy import delete, insert, select

from semblante.accounts.events import emit_change_event
from semblante.accounts.models import User
from semblante.accounts.revisions import lock_user
from semblante.database import get_current_time
from semblante.extensions import db
from semblante.photos.models import PhotoFile
from semblante.privacy.export import build_export, encode_export
from semblante.privacy.models import ARCHIVE_LIFETIME, ExportArchive, ExportArchiveChunk

CHUNK_BYTE_COUNT = 1024 * 1024
EXPORT_FILE_NAME = "semblante.json"


def find_archive(user_id: UUID) -> ExportArchive | None:
    """Return the user's archive, unless it has expired."""
    is_current = ExportArchive.requested_at > get_current_time() - ARCHIVE_LIFETIME
    return db.session.scalar(select(ExportArchive).where(ExportArchive.user_id == user_id, is_current))


def create_archive(user_id: UUID) -> ExportArchive:
    """Replace the user's archive with a pending one, and commit."""
    lock_user(user_id)
    db.session.execute(delete(ExportArchive).where(ExportArchive.user_id == user_id))
    archive = ExportArchive(user_id=user_id)
    db.session.add(archive)
    db.session.commit()
    return archive


def fill_archive(archive_id: UUID) -> None:
    """Build and store the archive's content. It does nothing for an archive that is filled or deleted."""
    is_unfilled = (ExportArchive.id == archive_id) & ExportArchive.byte_count.is_(None)
    user = db.session.scalar(select(User).join(ExportArchive).where(is_unfilled))
    if user is None:
        return
    with TemporaryFile() as zip_file:
        write_zip(user, zip_file)
        # The lock comes after the slow part, so that a deletion request does not wait for the job.
        archive = db.session.scalar(select(ExportArchive).where(is_unfilled).with_for_update())
        if archive is None:
            return
        archive.byte_count = store_chunks(archive_id, zip_file)
    db.session.commit()
    emit_change_event(user.id)


def write_zip(user: User, output_file: IO[bytes]) -> None:
    data_export = build_export(user)
    with ZipFile(output_file, "w") as zip_file:
        zip_file.writestr(EXPORT_FILE_NAME, encode_export(data_export), ZIP_DEFLATED)
        dates_by_application_id = {
            application["id"]: application["date"] for application in data_export["applications"]
        }
        for photo in data_export["photos"]:
            # None when the photo is not uploaded yet, or was deleted during the job.
            image = db.session.scalar(select(PhotoFile.image).where(PhotoFile.photo_id == photo["id"]))
            if image is not None:
                application_date = dates_by_application_id[photo["applicationId"]]
                zip_file.writestr(f"photos/{application_date}-{photo['kind']}-{photo['id']}.jpg", image)


def store_chunks(archive_id: UUID, input_file: IO[bytes]) -> int:
    """Copy `input_file` into the database, and return its byte count."""
    byte_offset = input_file.seek(0)
    while content := input_file.read(CHUNK_BYTE_COUNT):
        db.session.execute(
            insert(ExportArchiveChunk), {"archive_id": archive_id, "byte_offset": byte_offset, "content": content}
        )
        byte_offset += len(content)
    return byte_offset


def read_chunks(archive_id: UUID, byte_count: int) -> Iterator[bytes]:
    """Yield the archive's content. When it is deleted meanwhile, this raises, and the client sees a failed download."""
    byte_offset = 0
    while byte_offset < byte_count:
        chunk = select(ExportArchiveChunk.content).filter_by(archive_id=archive_id, byte_offset=byte_offset)
        content = db.session.execute(chunk).scalar_one()
        # A slow client must not hold a database connection.
        db.session.close()
        byte_offset += len(content)
        yield content


def delete_expired_archives() -> None:
    db.session.execute(delete(ExportArchive).where(ExportArchive.requested_at <= get_current_time() - ARCHIVE_LIFETIME))
    db.session.commit()
