"""Background jobs of the clinics package."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, update

from semblante.clinics.models import AppointmentCode
from semblante.database import get_current_time
from semblante.extensions import db

# Until a code is deleted, entering it reports its state instead of counting as an unknown code.
CODE_RETENTION = timedelta(days=30)


@shared_task
def expire_codes() -> None:
    """Store the state of overdue codes that no request has read, and delete old codes."""
    now = get_current_time()
    is_overdue = AppointmentCode.expires_at <= now
    db.session.execute(update(AppointmentCode).filter_by(state="active").where(is_overdue).values(state="expired"))
    db.session.execute(delete(AppointmentCode).where(AppointmentCode.expires_at < now - CODE_RETENTION))
    db.session.commit()
