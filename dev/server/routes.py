"""The routes and headers that only the development server has."""

from typing import Any

from flask import Flask, Response, request

from dev.server.clock import AdvanceableClock
from dev.server.mailbox import FakeMailbox
from semblante.accounts.tasks import delete_expired_credentials, deliver_emails
from semblante.clinics.tasks import expire_codes
from semblante.privacy.tasks import delete_expired_archives, erase_due_accounts

# The periodic jobs that need no network.
OFFLINE_JOBS = (
    delete_expired_credentials,
    deliver_emails,
    expire_codes,
    delete_expired_archives,
    erase_due_accounts,
)


def register_dev_routes(app: Flask, mailbox: FakeMailbox, clock: AdvanceableClock) -> None:
    @app.get("/dev/mail")
    def list_mail() -> dict[str, Any]:
        return {"messages": mailbox.list_messages(request.args["to"])}

    @app.post("/dev/clock/advance")
    def advance_clock() -> dict[str, Any]:
        clock.advance_time(request.get_json()["seconds"])
        for job in OFFLINE_JOBS:
            job()
        return {}

    @app.post("/dev/clock/reset")
    def reset_clock() -> dict[str, Any]:
        clock.reset_time()
        return {}

    @app.after_request
    def allow_preview_origin(response: Response) -> Response:
        if (request.origin or "").startswith(("http://127.0.0.1:", "http://localhost:")):
            response.access_control_allow_origin = request.origin
            response.access_control_allow_headers = ["Authorization", "Content-Type", "If-None-Match"]
            response.access_control_allow_methods = ["GET", "POST", "PUT", "PATCH", "DELETE"]
            response.access_control_expose_headers = ["ETag", "Retry-After"]
            response.access_control_max_age = 600
        return response
