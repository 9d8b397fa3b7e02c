"""Security and caching headers of every response."""

from flask import Response, request

DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; img-src 'self'; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


def add_response_headers(response: Response) -> Response:
    response.headers.update(DEFAULT_HEADERS)
    if request.is_secure:
        response.headers["Strict-Transport-Security"] = "max-age=63072000"
    return response
