"""The blueprint class of all API routes."""

import flask_smorest
from flask import Request
from marshmallow import Schema, missing
from webargs.flaskparser import FlaskParser


class JsonProviderParser(FlaskParser):
    """Reads bodies with orjson, which refuses NaN, unpaired surrogates and deep nesting. webargs's parser does not."""

    def load_json(self, req: Request, schema: Schema) -> object:
        return req.get_json() if req.is_json else missing


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    ARGUMENTS_PARSER = JsonProviderParser()
