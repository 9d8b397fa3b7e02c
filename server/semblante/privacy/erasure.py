"""Erases the accounts whose deletion request is due, and anonymizes the clinics' copies."""

from uuid import UUID

from flask import current_app
from sqlalchemy import delete, exists, select, update

from semblante.accounts.emails import enqueue_email
from semblante.accounts.models import Clinic, EmailChallenge, ErasedAccount, User, hash_user_id
from semblante.applications.models import Application
from semblante.clinics.models import ClinicLink, Guideline, Visit
from semblante.database import get_current_time
from semblante.extensions import db
from semblante.photos.models import Photo
from semblante.privacy.controller import get_controller
from semblante.privacy.deletion import ERASURE_DELAY
from semblante.routine.models import HomeProduct, ReminderSetting, RoutineCheck

# Foreign keys cascade to the other tables with a user's rows.
ERASED_MODELS = (Photo, Guideline, ClinicLink, RoutineCheck, HomeProduct, ReminderSetting, Application)
# Anonymization sets every other nullable column to NULL, so a new one is erased unless it is listed here.
RETAINED_COLUMNS = {
    Application: {
        "clinic_id",
        "visit_id",
        "product_id",
        "registration_number",
        "gtin",
        "batch",
        "expiry_date",
        "amount",
        "unit",
        "unit_label",
        "region_amounts",
    },
    Visit: set(),
}


def erase_due_accounts() -> int:
    """Erase each due account in its own transaction, and return the count. A later run retries a failed one."""
    is_due = User.deletion_requested_at <= get_current_time() - ERASURE_DELAY
    erased_count = 0
    for user_id in db.session.scalars(select(User.id).where(is_due).order_by(User.deletion_requested_at)).all():
        try:
            erased_count += erase_account(user_id)
        except Exception:
            db.session.rollback()
            current_app.logger.exception("Erasure failed", extra={"fields": {"userIdHash": hash_user_id(user_id)}})
    delete_unreadable_records()
    return erased_count


def erase_account(user_id: UUID) -> bool:
    """Erase the account, commit, and confirm by email. Return False when a concurrent run has erased it."""
    user = db.session.execute(select(User.email, User.locale).filter_by(id=user_id).with_for_update()).first()
    if user is None:
        return False
    anonymize_clinic_copies(user_id)
    for model in ERASED_MODELS:
        db.session.execute(delete(model).filter_by(user_id=user_id))
    owned_clinic_ids = select(Clinic.id).filter_by(owner_user_id=user_id)
    db.session.execute(update(Visit).where(Visit.clinic_id.in_(owned_clinic_ids)).values(reference=None))
    db.session.execute(delete(EmailChallenge).filter_by(email=user.email))
    db.session.execute(delete(User).filter_by(id=user_id))
    db.session.merge(ErasedAccount(user_id_hash=hash_user_id(user_id)))
    db.session.commit()
    enqueue_email(user.email, user.locale, "account_erased", **get_controller())
    return True


def anonymize_clinic_copies(user_id: UUID) -> None:
    """Remove every path to the patient from the visits and items that clinics recorded."""
    for model, retained_names in RETAINED_COLUMNS.items():
        columns = model.__table__.columns
        cleared_values = {
            column.key: None for column in columns if column.nullable and column.key not in retained_names
        }
        db.session.execute(
            update(model)
            .where(columns.user_id == user_id, columns.clinic_id.is_not(None))
            .values(**cleared_values, revision=0, updated_at=get_current_time())
        )


def delete_unreadable_records() -> None:
    """Delete the copies whose patient and clinic are both erased, and the erased clinics that have no visit left."""
    has_no_owner = Clinic.owner_user_id.is_(None)
    for model in (Application, Visit):
        is_of_erased_clinic = model.clinic_id.in_(select(Clinic.id).where(has_no_owner))
        db.session.execute(delete(model).where(model.user_id.is_(None), is_of_erased_clinic))
    db.session.execute(delete(Clinic).where(has_no_owner, ~exists().where(Visit.clinic_id == Clinic.id)))
    db.session.commit()
