"""Users, clinics and their credentials."""

from datetime import datetime
from hashlib import sha256
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from semblante.database import Model, get_current_time

ROLES = ("patient", "clinic")
LOCALES = ("pt-BR", "en")


class User(Model):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[str]
    locale: Mapped[str]
    password_hash: Mapped[str | None]
    consent_version: Mapped[int]
    consented_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deletion_requested_at: Mapped[datetime | None]
    revision: Mapped[int] = mapped_column(BigInteger, default=0)

    clinic: Mapped["Clinic | None"] = relationship(passive_deletes=True)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class Clinic(Model):
    """Outlives its owner's account, because patients keep their records with the clinic's name."""

    __tablename__ = "clinics"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    registry_number: Mapped[str]
    owner_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), unique=True)


class AuthSession(Model):
    """One signed-in device. Deleting the row invalidates its access and refresh tokens at once."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The highest refresh token generation that the device has used. Lower generations are invalid.
    used_generation: Mapped[int] = mapped_column(default=0)
    email_verified_at: Mapped[datetime | None]
    refreshed_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class EmailChallenge(Model):
    """The link and code most recently sent to `email`. Using either one deletes the row."""

    __tablename__ = "email_challenges"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class OutgoingEmail(Model):
    """An email that the worker has yet to deliver. It outlasts an outage of Redis or of the SMTP server."""

    __tablename__ = "outgoing_emails"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ErasedAccount(Model):
    """Lets a device of an erased account receive `account_deleted` without the server storing the user id."""

    __tablename__ = "erased_accounts"

    user_id_hash: Mapped[str] = mapped_column(primary_key=True)


def hash_user_id(user_id: UUID) -> str:
    return sha256(user_id.bytes).hexdigest()
