"""Downloads the ANVISA files that have changed, and imports them."""

from pathlib import Path
from tempfile import TemporaryDirectory

import requests
from celery import shared_task
from flask import current_app
from sqlalchemy import select, update

from semblante.database import get_current_time
from semblante.extensions import db
from semblante.registry.anvisa_files import ANVISA_FILES
from semblante.registry.csv_reader import Log, RegistryImportError
from semblante.registry.importer import SourceFile, import_files
from semblante.registry.models import RegistryImport, Source

TIMEOUT_SECONDS = 60
CHUNK_BYTES = 1024 * 1024
MAX_FILE_BYTES = 500 * 1024 * 1024


def download_file(path: Path, etag: str | None) -> SourceFile | None:
    """Download the ANVISA file named like `path` to `path`. Return None when the file still has `etag`."""
    url = f"{current_app.config['ANVISA_URL']}/{path.name}"
    headers = {"If-None-Match": etag} if etag else {}
    verify = current_app.config["ANVISA_CA_BUNDLE"] or True
    try:
        with requests.get(url, headers=headers, stream=True, timeout=TIMEOUT_SECONDS, verify=verify) as response:
            response.raise_for_status()
            if response.status_code == 304:
                return None
            if response.headers.get("Content-Type", "").startswith("text/html"):
                raise RegistryImportError(f"{url} answered with an HTML page. Nothing was imported.")
            with path.open("wb") as file:
                for chunk in response.iter_content(CHUNK_BYTES):
                    file.write(chunk)
                    if file.tell() > MAX_FILE_BYTES:
                        raise RegistryImportError(f"{url} exceeds {MAX_FILE_BYTES} bytes. Nothing was imported.")
            return SourceFile(path, response.headers.get("ETag"))
    # requests.RequestException is a subclass of OSError.
    except OSError as error:
        raise RegistryImportError(f"Downloading {url} failed: {error}. Nothing was imported.") from error


def refresh_registry(log: Log, *, is_forced: bool = False) -> None:
    etags = {row.source: row.etag for row in db.session.scalars(select(RegistryImport))}
    # No transaction stays open during the downloads.
    db.session.rollback()
    with TemporaryDirectory() as download_directory:
        changed_files: dict[Source, SourceFile] = {}
        for source, anvisa_file in ANVISA_FILES.items():
            source_file = download_file(Path(download_directory, anvisa_file.file_name), etags.get(source))
            log(f"{anvisa_file.file_name}: {'downloaded' if source_file else 'not modified'}")
            if source_file:
                changed_files[source] = source_file
        if changed_files:
            import_files(changed_files, log, is_forced=is_forced)
    db.session.execute(update(RegistryImport).values(fetched_at=get_current_time()))
    db.session.commit()


@shared_task(autoretry_for=(RegistryImportError,), retry_backoff=600, retry_backoff_max=1800, max_retries=3)
def run_registry_refresh() -> None:
    refresh_registry(current_app.logger.info)
