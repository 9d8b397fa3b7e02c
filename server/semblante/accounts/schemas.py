"""Requests and responses of the account routes."""

import re
import unicodedata
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from semblante.accounts.models import LOCALES, ROLES
from semblante.schemas import MAX_NAME_LENGTH, Schema, Text, Timestamp

CONSENT_VERSION = 1
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_TOKEN_LENGTH = 1000


class EmailAddress(fields.Email):
    """An unquoted ASCII address, trimmed and in lower case."""

    def __init__(self, **kwargs: Any) -> None:
        is_unquoted_ascii = validate.Regexp(r"^[!#-~]+$", error="Must be an unquoted ASCII address.")
        super().__init__(validate=[validate.Length(max=254), is_unquoted_ascii], **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, attr, data, **kwargs).strip().lower()


class Password(fields.String):
    """Normalized to NFC, so that keyboards that compose accents differently produce the same password."""

    def __init__(self, min_length: int = MIN_PASSWORD_LENGTH, **kwargs: Any) -> None:
        super().__init__(validate=validate.Length(min=min_length, max=MAX_PASSWORD_LENGTH), **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return unicodedata.normalize("NFC", super()._deserialize(value, attr, data, **kwargs))


class EmailCode(fields.String):
    """Ignores spaces and hyphens."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Length(min=1, max=32), **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return re.sub(r"[\s-]", "", super()._deserialize(value, attr, data, **kwargs))


class MagicLinkRequestSchema(Schema):
    email = EmailAddress(required=True)
    locale = fields.String(load_default="pt-BR", validate=validate.OneOf(LOCALES))


class LinkTokenQuerySchema(Schema):
    token = Text(required=True, min_length=1, max_length=MAX_TOKEN_LENGTH)


class EmailVerificationRequestSchema(Schema):
    token = Text(min_length=1, max_length=MAX_TOKEN_LENGTH)
    email = EmailAddress()
    code = EmailCode()

    @validates_schema
    def validate_credentials(self, data: dict[str, str], **kwargs: Any) -> None:
        if "token" not in data and not ("email" in data and "code" in data):
            raise ValidationError("Send token, or email and code.", "token")


class ClinicRequestSchema(Schema):
    name = Text(required=True, min_length=1, max_length=MAX_NAME_LENGTH)
    registry_number = Text(required=True, min_length=1, max_length=MAX_NAME_LENGTH)


class SignupRequestSchema(Schema):
    signup_token = Text(required=True, max_length=MAX_TOKEN_LENGTH)
    display_name = Text(required=True, min_length=1, max_length=MAX_NAME_LENGTH)
    password = Password(load_default=None)
    role = fields.String(required=True, validate=validate.OneOf(ROLES))
    clinic = fields.Nested(ClinicRequestSchema, load_default=None)
    consent_version = fields.Integer(required=True, strict=True, validate=validate.OneOf([CONSENT_VERSION]))
    locale = fields.String(load_default="pt-BR", validate=validate.OneOf(LOCALES))

    @validates_schema
    def validate_clinic(self, data: dict[str, Any], **kwargs: Any) -> None:
        if (data["role"] == "clinic") != (data["clinic"] is not None):
            raise ValidationError("Required with the role clinic, and not allowed with the role patient.", "clinic")


class LoginRequestSchema(Schema):
    email = EmailAddress(required=True)
    password = Password(min_length=1, required=True)


class PasswordRequestSchema(Schema):
    password = Password(required=True)
    current_password = Password(min_length=1, load_default=None)


class ProfileRequestSchema(Schema):
    display_name = Text(min_length=1, max_length=MAX_NAME_LENGTH)
    locale = fields.String(validate=validate.OneOf(LOCALES))


class ClinicSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    registry_number = fields.String(required=True)


class UserSchema(Schema):
    id = fields.UUID(required=True)
    email = fields.String(required=True)
    display_name = fields.String(required=True)
    role = fields.String(required=True, validate=validate.OneOf(ROLES))
    locale = fields.String(required=True, validate=validate.OneOf(LOCALES))
    has_password = fields.Boolean(required=True)
    clinic = fields.Nested(ClinicSchema, required=True, allow_none=True)
    consent_version = fields.Integer(required=True)
    consented_at = Timestamp(required=True)
    created_at = Timestamp(required=True)


class SessionSchema(Schema):
    access_token = fields.String(required=True)
    refresh_token = fields.String(required=True)
    user = fields.Nested(UserSchema, required=True)


class EmailVerificationSchema(Schema):
    """A session, or `signupToken` and `email` when the email has no account."""

    access_token = fields.String()
    refresh_token = fields.String()
    user = fields.Nested(UserSchema)
    signup_token = fields.String()
    email = fields.String()
