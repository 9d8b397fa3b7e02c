"""The patient's permission for a clinic to write to the history."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from semblante.accounts.models import User
from semblante.accounts.revisions import increment_revision, lock_user
from semblante.clinics.changes import commit_and_emit_events
from semblante.clinics.models import ClinicLink, Visit
from semblante.database import get_current_time
from semblante.errors import ApiError, NotFoundError
from semblante.extensions import db


class LinkRevokedError(ApiError):
    """Also stands for a deletion request, which the clinic is not told about."""

    def __init__(self) -> None:
        super().__init__(403, "link_revoked", "The patient does not accept records from this clinic.")


def find_link(patient_id: UUID, clinic_id: UUID) -> ClinicLink | None:
    return db.session.scalar(select(ClinicLink).filter_by(user_id=patient_id, clinic_id=clinic_id))


def get_active_link_condition() -> ColumnElement[bool]:
    """Return the condition that the patient of a selected Visit accepts writes from its clinic."""
    return (
        select(ClinicLink.id)
        .join(User, User.id == ClinicLink.user_id)
        .where(ClinicLink.user_id == Visit.user_id, ClinicLink.clinic_id == Visit.clinic_id)
        .where(ClinicLink.revoked_at.is_(None), User.deletion_requested_at.is_(None))
        .exists()
    )


def lock_linked_patient(clinic_id: UUID, visit_id: UUID | None) -> tuple[Visit, UUID]:
    """Return the clinic's visit and its patient's id, with the patient locked. Raise unless the link is active."""
    visit = db.session.scalar(select(Visit).filter_by(id=visit_id, clinic_id=clinic_id))
    if visit is None:
        raise NotFoundError("visit")
    if visit.user_id is None:
        raise LinkRevokedError
    lock_user(visit.user_id)
    if db.session.scalar(select(Visit.id).where(Visit.id == visit_id, get_active_link_condition())) is None:
        raise LinkRevokedError
    return visit, visit.user_id


def set_link_revoked(patient_id: UUID, clinic_id: UUID, *, is_revoked: bool) -> ClinicLink:
    lock_user(patient_id)
    link = find_link(patient_id, clinic_id)
    if link is None:
        raise NotFoundError("clinic link")
    if is_revoked != (link.revoked_at is not None):
        link.revision = increment_revision(patient_id)
        link.revoked_at = get_current_time() if is_revoked else None
        commit_and_emit_events(patient_id, clinic_id)
    return link
