"""Blocks a clinic that enters too many unknown codes. A Redis failure propagates, so that no code is evaluated."""

from uuid import UUID

from limits import parse
from sqlalchemy import select

from semblante.accounts.models import Clinic
from semblante.errors import RateLimitError
from semblante.extensions import db, limiter

FAILURE_LIMIT = parse("5 per hour")
# The one hit of this limit marks the start of the lockout.
LOCKOUT_LIMIT = parse("1 per 10 minutes")
NAMESPACE = "code_entry"


def begin_code_attempt(clinic_id: UUID) -> None:
    """Raise RateLimitError during a lockout. The row lock makes the clinic's parallel attempts count one by one."""
    db.session.execute(select(Clinic.id).where(Clinic.id == clinic_id).with_for_update(key_share=True))
    lockout = limiter.limiter.get_window_stats(LOCKOUT_LIMIT, NAMESPACE, str(clinic_id))
    if lockout.remaining == 0:
        raise RateLimitError(lockout.reset_time)


def count_unknown_code(clinic_id: UUID) -> dict[str, str]:
    """Return the headers of the response, which have Retry-After when this attempt starts a lockout."""
    key = (NAMESPACE, str(clinic_id))
    limiter.limiter.hit(FAILURE_LIMIT, *key)
    if limiter.limiter.test(FAILURE_LIMIT, *key):
        return {}
    limiter.limiter.hit(LOCKOUT_LIMIT, *key)
    limiter.limiter.clear(FAILURE_LIMIT, *key)
    return {"Retry-After": str(LOCKOUT_LIMIT.get_expiry())}
