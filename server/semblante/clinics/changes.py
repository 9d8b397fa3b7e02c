"""Commits a change that concerns both a patient and a clinic."""

from uuid import UUID

from sqlalchemy import select

from semblante.accounts.events import emit_change_event
from semblante.accounts.models import Clinic
from semblante.extensions import db


def commit_and_emit_events(patient_id: UUID, clinic_id: UUID | None) -> None:
    """Commit, then emit a change event to the patient and, unless `clinic_id` is None, to the clinic."""
    owner_user_id = db.session.scalar(select(Clinic.owner_user_id).where(Clinic.id == clinic_id))
    db.session.commit()
    emit_change_event(patient_id)
    if owner_user_id is not None:
        emit_change_event(owner_user_id)
