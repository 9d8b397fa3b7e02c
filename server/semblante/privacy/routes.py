"""The export and deletion routes, and the command that follows a restore from backup."""

from typing import TextIO

import click
from flask import Response, stream_with_context

from semblante.accounts.authorization import get_current_user, require_role
from semblante.accounts.models import ROLES
from semblante.accounts.rate_limits import count_request
from semblante.blueprint import Blueprint
from semblante.errors import NotFoundError
from semblante.privacy import archives, deletion, erasure, restore, schemas, tasks
from semblante.privacy.controller import get_controller
from semblante.privacy.export import build_export, encode_export
from semblante.privacy.models import ExportArchive
from semblante.schemas import AcceptedSchema

blueprint = Blueprint("privacy", __name__)


@blueprint.get("/privacy-controller")
@blueprint.doc(security=[])
@blueprint.response(200, schemas.ControllerSchema)
def show_controller() -> dict[str, str]:
    """Return the name and contact of the data controller."""
    return get_controller()


@blueprint.get("/me/export")
@require_role(*ROLES)
@blueprint.response(200, schemas.DataExportSchema)
def export_data() -> Response:
    """Return everything that is stored about the user, except images and credentials."""
    user = get_current_user()
    count_request("EXPORT_LIMIT_PER_ACCOUNT", str(user.id))
    return Response(encode_export(build_export(user)), mimetype="application/json")


@blueprint.post("/me/export/archive")
@require_role("patient")
@blueprint.response(202, schemas.ArchiveStateSchema)
def request_archive() -> dict[str, ExportArchive]:
    """Start building a ZIP file with the data export and the photos. It replaces the previous one."""
    user_id = get_current_user().id
    count_request("ARCHIVE_LIMIT_PER_ACCOUNT", str(user_id))
    archive = archives.create_archive(user_id)
    tasks.build_archive.delay(str(archive.id))
    return {"archive": archive}


@blueprint.get("/me/export/archive")
@require_role("patient")
@blueprint.response(200, schemas.ArchiveStateSchema)
def get_archive_state() -> dict[str, ExportArchive | None]:
    """Return the state of the user's archive."""
    return {"archive": archives.find_archive(get_current_user().id)}


@blueprint.get("/me/export/archive/file")
@require_role("patient")
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="application/zip")
def download_archive() -> Response:
    """Stream the user's archive. Answer 404 unless it is ready."""
    archive = archives.find_archive(get_current_user().id)
    if archive is None or archive.byte_count is None:
        raise NotFoundError("archive")
    chunks = stream_with_context(archives.read_chunks(archive.id, archive.byte_count))
    return Response(chunks, mimetype="application/zip", headers={"Content-Length": str(archive.byte_count)})


@blueprint.post("/me/deletion")
@require_role(*ROLES)
@blueprint.response(202, AcceptedSchema)
def request_deletion() -> dict[str, str]:
    """End every session and block sign-in. A job erases the account 7 days later."""
    deletion.request_deletion(get_current_user().id)
    return {}


@blueprint.cli.command("reapply-deletions")
@click.argument("log_file", type=click.File(encoding="utf-8", errors="replace"))
def reapply_deletions(log_file: TextIO) -> None:
    """Apply the account_deletion lines of LOG_FILE to a restored database, and erase the accounts that are due."""
    request_times = restore.read_deletion_log(log_file)
    restored_count = restore.reapply_deletions(request_times)
    erased_count = erasure.erase_due_accounts()
    click.echo(f"Requests read: {len(request_times)}. Accounts blocked: {restored_count}. Erased: {erased_count}.")
