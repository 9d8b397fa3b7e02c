"""A clinic sends a guideline about one of its visits."""

from uuid import UUID

from sqlalchemy import func, select

from semblante.accounts.revisions import increment_revision
from semblante.clinics.changes import commit_and_emit_events
from semblante.clinics.links import lock_linked_patient
from semblante.clinics.models import Guideline
from semblante.errors import ApiError, NotFoundError
from semblante.extensions import db

MAX_GUIDELINE_COUNT = 50


def send_guideline(clinic_id: UUID, guideline_id: UUID, visit_id: UUID, body: str) -> Guideline:
    """A closed visit also accepts guidelines, so that a clinic can report a recall. A repeated request adds nothing."""
    _, patient_id = lock_linked_patient(clinic_id, visit_id)
    guideline = db.session.get(Guideline, guideline_id)
    if guideline is None:
        sent_count = db.session.execute(select(func.count()).where(Guideline.visit_id == visit_id)).scalar_one()
        if sent_count >= MAX_GUIDELINE_COUNT:
            raise ApiError(409, "too_many_guidelines", f"A visit has at most {MAX_GUIDELINE_COUNT} guidelines.")
        revision = increment_revision(patient_id)
        guideline = Guideline(
            id=guideline_id, user_id=patient_id, revision=revision, visit_id=visit_id, clinic_id=clinic_id, body=body
        )
        db.session.add(guideline)
        commit_and_emit_events(patient_id, clinic_id)
    elif guideline.visit_id != visit_id:
        raise NotFoundError("guideline")
    elif guideline.body != body:
        raise ApiError(409, "guideline_already_sent", "A guideline with this id and another body was already sent.")
    return guideline
