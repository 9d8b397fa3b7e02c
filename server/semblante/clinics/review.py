"""A patient reviews a clinic's items and corrections."""

from typing import Any
from uuid import UUID

from sqlalchemy import select

from semblante.accounts.revisions import increment_revision, lock_user
from semblante.applications.models import Application
from semblante.clinics.changes import commit_and_emit_events
from semblante.clinics.items import assign_content, content_schema, validate_version
from semblante.database import get_time_after
from semblante.errors import ApiError, NotFoundError
from semblante.extensions import db


class InvalidTransitionError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(409, "invalid_transition", message)


def review_application(patient_id: UUID, application_id: UUID, values: dict[str, Any]) -> Application:
    """Apply the keys that `values` has, as ReviewRequestSchema loads them."""
    item = lock_application(patient_id, application_id)
    item.revision = increment_revision(patient_id)
    if "expected_version" in values:
        validate_version(item, values["expected_version"])
    if "status" in values:
        set_status(item, values["status"], values.get("reject_reason") or None)
    if "correction_status" in values:
        set_correction_status(item, values["correction_status"])
    if "patient_note" in values:
        set_patient_note(item, values["patient_note"] or None)
    # An event would tell the clinic when the private note changes.
    is_visible_to_clinic = "status" in values or "correction_status" in values
    commit_and_emit_events(patient_id, item.clinic_id if is_visible_to_clinic else None)
    return item


def lock_application(patient_id: UUID, application_id: UUID) -> Application:
    lock_user(patient_id)
    item = db.session.scalar(select(Application).filter_by(id=application_id, user_id=patient_id, removed_at=None))
    if item is None:
        raise NotFoundError("application")
    return item


def set_status(item: Application, status: str, reject_reason: str | None = None) -> None:
    if status != item.status:
        if item.status == "confirmed":
            raise InvalidTransitionError(f"A confirmed application cannot become {status}.")
        if item.correction_status == "pending":
            raise InvalidTransitionError("status cannot change while correctionStatus is pending.")
        item.correction = item.correction_status = None
    item.status, item.reject_reason = status, reject_reason


def set_correction_status(item: Application, correction_status: str) -> None:
    """Accepting a correction applies its content and confirms the item."""
    if correction_status == item.correction_status:
        return
    if item.correction is None or item.correction_status != "pending":
        raise InvalidTransitionError("The application has no pending correction.")
    if correction_status == "accepted":
        assign_content(item, content_schema.load(item.correction))
        item.status, item.reject_reason, item.correction = "confirmed", None, None
    item.correction_status = correction_status


def confirm_item(item: Application) -> None:
    """Add a pending item to the history, or a rejected item by accepting its pending correction."""
    if item.status == "pending":
        set_status(item, "confirmed")
    elif item.status == "rejected" and item.correction_status == "pending":
        set_correction_status(item, "accepted")
    else:
        raise InvalidTransitionError("The item must be pending, or rejected with a pending correction.")


def set_patient_note(item: Application, patient_note: str | None) -> None:
    """Devices can also write the note, so a change must be later than every version that they hold."""
    if patient_note != item.patient_note:
        item.patient_note = patient_note
        item.updated_at = get_time_after(item.updated_at)
