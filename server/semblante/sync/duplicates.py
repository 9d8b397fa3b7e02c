"""Replaces a self-entered application with the clinic's item for the same treatment.

The operation is in this package because it spans the sibling packages clinics and photos.
"""

from typing import Any
from uuid import UUID

from marshmallow import fields

from semblante.accounts.authorization import get_current_user, require_role
from semblante.accounts.revisions import Tombstone, increment_revision
from semblante.applications.models import Application
from semblante.applications.schemas import ApplicationSchema
from semblante.blueprint import Blueprint
from semblante.clinics import review
from semblante.clinics.changes import commit_and_emit_events
from semblante.clinics.items import validate_version
from semblante.extensions import db
from semblante.photos.service import move_photos
from semblante.schemas import Schema
from semblante.sync.collections.applications import applications
from semblante.sync.notes import append_notes

blueprint = Blueprint("duplicates", __name__)


class ReplacementRequestSchema(Schema):
    duplicate_id = fields.UUID(required=True)
    expected_version = fields.Integer(required=True, strict=True)


@blueprint.post("/applications/<uuid:application_id>/replacement")
@require_role("patient")
@blueprint.arguments(ReplacementRequestSchema)
@blueprint.response(200, ApplicationSchema)
def create_replacement(body: dict[str, Any], application_id: UUID) -> Application:
    """Confirm an item under review in place of the self-entered `duplicateId`, whose notes and photos move to it."""
    return replace_duplicate(get_current_user().id, application_id, **body)


def replace_duplicate(patient_id: UUID, item_id: UUID, duplicate_id: UUID, expected_version: int) -> Application:
    item = review.lock_application(patient_id, item_id)
    tombstone = db.session.get(Tombstone, (patient_id, applications.name, duplicate_id))
    if tombstone is not None and tombstone.successor_id == item.id:
        return item
    duplicate = review.lock_application(patient_id, duplicate_id)
    validate_version(item, expected_version)
    if duplicate.source != "self":
        raise review.InvalidTransitionError("duplicateId must be self-entered.")

    item.revision = increment_revision(patient_id)
    review.confirm_item(item)
    review.set_patient_note(item, append_notes(item.patient_note, [duplicate.notes, duplicate.patient_note]))
    move_photos(patient_id, duplicate.id, item.id)
    # The tombstone has the last revision, so no device receives it before the moved photos.
    revision = increment_revision(patient_id)
    db.session.add(
        Tombstone(
            user_id=patient_id,
            collection=applications.name,
            record_id=duplicate.id,
            successor_id=item.id,
            revision=revision,
        )
    )
    db.session.delete(duplicate)
    commit_and_emit_events(patient_id, item.clinic_id)
    return item
