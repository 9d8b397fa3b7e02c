"""Background jobs of the accounts package."""

from celery import shared_task
from flask import current_app
from flask_mail import Message
from sqlalchemy import delete

from semblante.accounts.challenges import CHALLENGE_LIFETIME
from semblante.accounts.models import AuthSession, EmailChallenge
from semblante.database import get_current_time
from semblante.extensions import db, mail


class MailDeliveryError(Exception):
    """Replaces an SMTP error, whose message can quote the recipient and which Celery would log."""


@shared_task(autoretry_for=(MailDeliveryError,), retry_backoff=True, retry_backoff_max=300, max_retries=500)
def deliver_email(recipient: str, subject: str, body: str) -> None:
    try:
        mail.send(Message(subject=subject, recipients=[recipient], body=body))
    except OSError as error:  # smtplib.SMTPException is a subclass.
        raise MailDeliveryError(f"Delivery failed with {type(error).__name__}") from None


@shared_task
def delete_expired_credentials() -> None:
    now = get_current_time()
    session_lifetime = current_app.config["JWT_REFRESH_TOKEN_EXPIRES"]
    db.session.execute(delete(EmailChallenge).where(EmailChallenge.created_at < now - CHALLENGE_LIFETIME))
    db.session.execute(delete(AuthSession).where(AuthSession.refreshed_at < now - session_lifetime))
    db.session.commit()
