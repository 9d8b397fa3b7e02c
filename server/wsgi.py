"""Production entry point for gunicorn, the `flask` command and Celery."""

import os

from dotenv import load_dotenv

from semblante.config import load_config
from semblante.factory import create_app

load_dotenv()
app = create_app(load_config(os.environ))
celery = app.extensions["celery"]
