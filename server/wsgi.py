"""Production entry point for gunicorn, the `flask` command and Celery."""

import os

from dotenv import load_dotenv

from semblante.config import load_config
from semblante.factory import create_app
from semblante.logs import configure_logging

load_dotenv()
configure_logging()
app = create_app(load_config(os.environ))
celery = app.extensions["celery"]
