"""Creates, cancels and redeems appointment codes."""

import re
import secrets
from datetime import timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from semblante.accounts.models import User
from semblante.accounts.revisions import increment_revision, lock_user
from semblante.clinics import lockout
from semblante.clinics.changes import commit_and_emit_events
from semblante.clinics.links import LinkRevokedError, find_link
from semblante.clinics.models import AppointmentCode, ClinicLink, Visit
from semblante.database import get_current_time
from semblante.errors import ApiError, NotFoundError
from semblante.extensions import db

CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=15)
VISIT_TIME_ZONE = ZoneInfo("America/Sao_Paulo")
SEPARATOR_PATTERN = re.compile(r"[\s\u2010-\u2015-]")


def create_code(patient_id: UUID) -> AppointmentCode:
    """Create the patient's only active code."""
    cancel_active_code(patient_id)
    now = get_current_time()
    code = AppointmentCode(
        code=generate_unused_code(), user_id=patient_id, created_at=now, expires_at=now + CODE_LIFETIME
    )
    db.session.add(code)
    commit_and_emit_events(patient_id, None)
    return code


def cancel_code(patient_id: UUID) -> None:
    cancel_active_code(patient_id)
    commit_and_emit_events(patient_id, None)


def get_current_code(patient_id: UUID) -> AppointmentCode:
    """Return the patient's latest code, in any state."""
    code = lock_latest_code(patient_id)
    if code is None:
        raise NotFoundError("appointment code")
    db.session.commit()
    return code


def redeem_code(clinic_id: UUID, typed_code: str, reference: str | None) -> Visit:
    lockout.begin_code_attempt(clinic_id)
    code = db.session.get(AppointmentCode, SEPARATOR_PATTERN.sub("", typed_code).upper())
    if code is None:
        headers = lockout.count_unknown_code(clinic_id)
        raise ApiError(404, "code_not_found", "The code does not exist.", headers=headers)

    lock_user(code.user_id)
    db.session.refresh(code)
    expire_overdue_code(code)
    patient = db.session.get_one(User, code.user_id)
    if code.state == "active" and patient.deletion_requested_at is not None:
        code.state = "cancelled"
    if code.state != "active":
        db.session.commit()
        raise ApiError(410, f"code_{code.state}", f"The code has the state {code.state}.")

    link = find_link(patient.id, clinic_id)
    if link is None:
        revision = increment_revision(patient.id)
        db.session.add(ClinicLink(id=uuid4(), user_id=patient.id, clinic_id=clinic_id, revision=revision))
    elif link.revoked_at is not None:
        raise LinkRevokedError

    code.state, code.used_by_clinic_id = "used", clinic_id
    visit = Visit(
        id=uuid4(),
        user_id=patient.id,
        revision=increment_revision(patient.id),
        clinic_id=clinic_id,
        patient_name=abbreviate_name(patient.display_name),
        code_used=code.code,
        reference=reference or None,
        date=get_current_time().astimezone(VISIT_TIME_ZONE).date(),
    )
    db.session.add(visit)
    commit_and_emit_events(patient.id, clinic_id)
    return visit


def abbreviate_name(display_name: str) -> str:
    """Return the first name and the last initial, such as "Marina L." for "Marina Souza Lima"."""
    first_name, *other_names = display_name.split()
    return f"{first_name} {other_names[-1][0].upper()}." if other_names else first_name


def lock_latest_code(patient_id: UUID) -> AppointmentCode | None:
    lock_user(patient_id)
    newest_first = (AppointmentCode.state != "active", AppointmentCode.created_at.desc())
    code = db.session.scalar(select(AppointmentCode).filter_by(user_id=patient_id).order_by(*newest_first).limit(1))
    if code is not None:
        expire_overdue_code(code)
    return code


def cancel_active_code(patient_id: UUID) -> None:
    code = lock_latest_code(patient_id)
    if code is not None and code.state == "active":
        code.state = "cancelled"
    db.session.flush()


def expire_overdue_code(code: AppointmentCode) -> None:
    if code.state == "active" and code.expires_at <= get_current_time():
        code.state = "expired"


def generate_unused_code() -> str:
    while True:
        code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
        if db.session.get(AppointmentCode, code) is None:
            return code
