"""The production entry point, plus the mailbox and clock routes that the Playwright tests call."""

import os
from pathlib import Path

from dev.server.routes import register_dev_routes
from drill.shared_fakes import SharedClock, SharedMailbox
from wsgi import app

directory = Path(os.environ["DRILL_DIRECTORY"])
clock = SharedClock(directory)
app.before_request(clock.apply_offset)
register_dev_routes(app, SharedMailbox(app.config["MAIL_PORT"], directory), clock)
