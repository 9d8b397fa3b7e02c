"""Background jobs of the accounts package."""

from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from celery import shared_task
from flask import current_app
from flask_mail import Message
from sqlalchemy import delete, select

from semblante.accounts.challenges import CHALLENGE_LIFETIME
from semblante.accounts.models import AuthSession, EmailChallenge, OutgoingEmail
from semblante.accounts.smtp import VerifiedConnection
from semblante.database import get_current_time
from semblante.extensions import db

MAX_DELIVERY_DELAY = timedelta(days=1)


# Flask-Mail sets no socket timeout, so the time limit ends a delivery to a server that does not answer.
@shared_task(soft_time_limit=120)
def deliver_emails() -> None:
    """Send and delete each stored email, newest first. One that fails stays for the next run."""
    db.session.execute(delete(OutgoingEmail).where(OutgoingEmail.created_at < get_current_time() - MAX_DELIVERY_DELAY))
    db.session.commit()
    for email_id in db.session.scalars(select(OutgoingEmail.id).order_by(OutgoingEmail.created_at.desc())).all():
        # A concurrent run skips the locked row, so the email is sent once.
        email = db.session.get(OutgoingEmail, email_id, with_for_update={"skip_locked": True})
        if email is not None and send_email(email):
            db.session.delete(email)
        db.session.commit()


def send_email(email: OutgoingEmail) -> bool:
    """Return False when another attempt may succeed."""
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject=email.subject, recipients=[email.recipient], body=email.body))
    except OSError as error:  # smtplib.SMTPException is a subclass.
        # The error's message can quote the recipient.
        current_app.logger.warning("Delivery of the email %s failed with %s", email.id, type(error).__name__)
        return isinstance(error, SMTPRecipientsRefused) and all(code >= 500 for code, _ in error.recipients.values())
    return True


@shared_task
def delete_expired_credentials() -> None:
    now = get_current_time()
    session_lifetime = current_app.config["JWT_REFRESH_TOKEN_EXPIRES"]
    db.session.execute(delete(EmailChallenge).where(EmailChallenge.created_at < now - CHALLENGE_LIFETIME))
    db.session.execute(delete(AuthSession).where(AuthSession.refreshed_at < now - session_lifetime))
    db.session.commit()
