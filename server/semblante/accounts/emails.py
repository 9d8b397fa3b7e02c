"""Renders an email, and stores it until the worker has delivered it."""

from flask import current_app, render_template
from kombu.exceptions import OperationalError as BrokerError

from semblante.accounts.models import OutgoingEmail
from semblante.accounts.tasks import deliver_emails
from semblante.extensions import db


def enqueue_email(recipient: str, locale: str, template_name: str, **context: str) -> None:
    """Store `templates/<locale>/<template_name>.txt`, whose first line is the subject, and commit."""
    subject, body = render_template(f"{locale}/{template_name}.txt", **context).split("\n", maxsplit=1)
    db.session.add(OutgoingEmail(recipient=recipient, subject=subject, body=body.strip()))
    db.session.commit()
    try:
        deliver_emails.apply_async(retry=False)
    except BrokerError:
        current_app.logger.warning("The broker is unavailable. The periodic deliver_emails will send the email.")
