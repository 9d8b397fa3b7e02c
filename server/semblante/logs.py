"""Structured logs that hold no token, code, email or health data."""

import logging
import re
import time
import traceback
from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

import orjson
from flask import Flask, Response, g, has_request_context, request

REQUEST_ID_HEADER = "X-Request-ID"

access_logger = logging.getLogger("semblante.access")


class JsonFormatter(logging.Formatter):
    """Formats a record as one line of JSON. The record's `fields`, from `extra`, become keys."""

    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, Any] = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            **getattr(record, "fields", {}),
        }
        if has_request_context():
            entry["requestId"] = g.get("request_id")
        if record.exc_info and (error := record.exc_info[1]):
            # An exception's message, which libraries also pass as an argument, can quote a row or an address.
            entry["message"] = str(record.msg)
            entry["exception"] = type(error).__name__
            entry["stack"] = [
                f"{frame.f_code.co_filename}:{line_number}"
                for frame, line_number in traceback.walk_tb(error.__traceback__)
            ]
        else:
            entry["message"] = record.getMessage()
        return orjson.dumps(entry, option=orjson.OPT_UTC_Z).decode()


def configure_logging() -> None:
    """Send the records of all loggers to standard error as JSON."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    # gunicorn's own handler would write an unhandled exception's message and the request's query string.
    gunicorn_logger = logging.getLogger("gunicorn.error")
    gunicorn_logger.handlers.clear()
    gunicorn_logger.propagate = True
    # These libraries add a plain-text handler to a logger that has no level.
    for name in ("socketio.server", "engineio.server"):
        logging.getLogger(name).setLevel(logging.ERROR)


def start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_request_id if re.fullmatch(r"[0-9a-f-]{16,36}", proxy_request_id) else uuid4().hex
    g.start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    fields = {
        "method": request.method,
        # The route's pattern, because a path or query string can hold a token or a search term.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.start_time) * 1000, 1),
    }
    access_logger.info("request", extra={"fields": fields})
    return response


def register_request_logging(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_response)
