"""Renders an email and hands it to the worker."""

from flask import render_template

from semblante.accounts.tasks import deliver_email


def enqueue_email(recipient: str, locale: str, template_name: str, **context: str) -> None:
    """Enqueue `templates/<locale>/<template_name>.txt`, whose first line is the subject. Call it after the commit."""
    subject, body = render_template(f"{locale}/{template_name}.txt", **context).split("\n", maxsplit=1)
    # `argsrepr` keeps the address and the body out of Celery's logs and events.
    deliver_email.apply_async((recipient, subject, body.strip()), argsrepr="(redacted)")  # type: ignore[call-arg]
