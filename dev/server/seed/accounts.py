"""Test logins."""

from sqlalchemy import select

from semblante.accounts.models import Clinic, User
from semblante.accounts.schemas import CONSENT_VERSION
from semblante.accounts.service import hash_password
from semblante.extensions import db

PASSWORD = "semblante-dev"
PATIENT_EMAIL = "marina@semblante.test"
EMPTY_PATIENT_EMAIL = "lia@semblante.test"


def create_user(email: str, display_name: str, clinic: Clinic | None = None) -> User:
    user = User(
        email=email,
        display_name=display_name,
        role="clinic" if clinic else "patient",
        clinic=clinic,
        locale="pt-BR",
        password_hash=hash_password(PASSWORD),
        consent_version=CONSENT_VERSION,
    )
    db.session.add(user)
    db.session.commit()
    return user


def describe_test_logins() -> str:
    users = db.session.scalars(select(User).where(User.email.endswith("@semblante.test")).order_by(User.created_at))
    return f"Test logins (password {PASSWORD}): " + ", ".join(f"{user.email} ({user.role})" for user in users)
