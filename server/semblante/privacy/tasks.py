"""Background jobs of the privacy package. Each is safe to run twice, also concurrently."""

from uuid import UUID

from celery import shared_task
from sqlalchemy.exc import OperationalError

from semblante.privacy import archives, erasure


@shared_task
def erase_due_accounts() -> None:
    erasure.erase_due_accounts()


@shared_task(autoretry_for=(OperationalError,), retry_backoff=True)
def build_archive(archive_id: str) -> None:
    archives.fill_archive(UUID(archive_id))


@shared_task
def delete_expired_archives() -> None:
    archives.delete_expired_archives()
