"""The one error shape of the API, and the handlers that produce it."""

import math
import time
from typing import Any

from flask import Flask, Response, current_app, jsonify
from kombu.exceptions import OperationalError as BrokerError
from marshmallow import fields
from redis import RedisError
from sqlalchemy.exc import OperationalError as DatabaseError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from semblante.schemas import Schema


class ErrorSchema(Schema):
    code = fields.String(required=True, metadata={"description": "Stable identifier that the app translates."})
    message = fields.String(required=True)
    field_errors = fields.Dict(keys=fields.String(), values=fields.List(fields.String()), data_key="fields")


class ApiError(Exception):
    """A failure that the client receives as `{code, message, fields?}` with the HTTP status `status`."""

    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        *,
        field_errors: dict[str, list[str]] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.field_errors = field_errors
        self.headers = headers or {}

    def to_dict(self) -> dict[str, Any]:
        body: dict[str, Any] = {"code": self.code, "message": self.message}
        if self.field_errors is not None:
            body["fields"] = self.field_errors
        return body


class NotFoundError(ApiError):
    """The record does not exist or belongs to another account. The response does not say which."""

    def __init__(self, resource_name: str) -> None:
        super().__init__(404, "not_found", f"The {resource_name} does not exist.")


class InvalidFieldsError(ApiError):
    def __init__(self, messages: Any) -> None:
        super().__init__(422, "validation_failed", "Some fields are invalid.", field_errors=flatten_messages(messages))


class RateLimitError(ApiError):
    """`reset_time` is the Unix time at which the client may retry."""

    def __init__(self, reset_time: float) -> None:
        retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
        message = f"Too many requests. Retry in {retry_after_seconds} seconds."
        super().__init__(429, "rate_limited", message, headers={"Retry-After": str(retry_after_seconds)})


def flatten_messages(messages: Any, path: str = "") -> dict[str, list[str]]:
    """Convert marshmallow's nested `messages` to one level with dotted keys, such as `items.0.date`."""
    if not isinstance(messages, dict):
        return {path: [str(message) for message in messages]}
    flattened: dict[str, list[str]] = {}
    for key, nested_messages in messages.items():
        flattened |= flatten_messages(nested_messages, f"{path}.{key}" if path else str(key))
    return flattened


def create_error_response(error: ApiError) -> Response:
    response = jsonify(error.to_dict())
    response.status_code = error.status
    response.headers.update(error.headers)
    return response


def handle_http_exception(error: HTTPException) -> Response:
    status = error.code or 500
    if status == 422:
        # webargs groups the messages under their request location, such as "json" or "query".
        (messages,) = getattr(error, "data", {})["messages"].values()
        return create_error_response(InvalidFieldsError(messages))
    headers = {"Allow": ", ".join(error.valid_methods or [])} if isinstance(error, MethodNotAllowed) else {}
    code = error.name.lower().replace(" ", "_")
    return create_error_response(ApiError(status, code, error.description or error.name, headers=headers))


def handle_unavailable_service(error: Exception) -> Response:
    current_app.logger.error("A backing service failed with %s", type(error).__name__)
    return create_error_response(ApiError(503, "service_unavailable", "A backing service is unavailable."))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, create_error_response)
    app.register_error_handler(HTTPException, handle_http_exception)
    for error_class in (DatabaseError, PoolTimeoutError, BrokerError, RedisError):
        app.register_error_handler(error_class, handle_unavailable_service)
