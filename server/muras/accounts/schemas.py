import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints
from pydantic_core import PydanticCustomError

from muras.accounts.models import Role
from muras.schemas import Language, Schema, Text


def reject_control_characters(value: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in value):
        raise PydanticCustomError("invalid_format", "Text must not contain control characters")
    return value


def normalize_email(value: str) -> str:
    # Mail software decodes an RFC 2047 encoded word, into another address or a line break.
    if "=?" in value:
        raise PydanticCustomError("invalid_format", "An address must not contain '=?'")
    return value.lower()


Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(normalize_email)]
DisplayName = Annotated[
    Text, Field(min_length=2, max_length=40), AfterValidator(reject_control_characters)
]
NewPassword = Annotated[str, Field(min_length=8, max_length=128)]
EnteredPassword = Annotated[str, Field(min_length=1, max_length=128)]
Code = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class User(Schema):
    id: UUID
    email: str
    display_name: str
    role: Role
    language: Language
    created_at: datetime
    has_password: bool
    is_suspended: bool


class UserUpdate(Schema):
    display_name: DisplayName | None = None
    language: Language | None = None


class UserStatistics(Schema):
    favorite_count: int
    review_count: int
    photo_count: int


class Session(Schema):
    token: str
    user: User


class SignUpRequest(Schema):
    email: Email
    password: NewPassword
    display_name: DisplayName
    language: Language = Language.RU


class LogInRequest(Schema):
    email: Email
    password: EnteredPassword


class PasswordUpdate(Schema):
    new_password: NewPassword
    current_password: EnteredPassword | None = None


class CodeRequest(Schema):
    email: Email
    language: Language | None = None


class CodeRequestResult(Schema):
    resend_after_seconds: int


class CodeVerification(Schema):
    email: Email
    code: Code


class CodeVerificationResult(Schema):
    """Has `token` and `user` for an existing account, and `signupToken` for an unknown address."""

    token: str | None = None
    user: User | None = None
    signup_token: str | None = None
    must_set_password: bool = False


class CodeSignUpRequest(Schema):
    signup_token: str = Field(max_length=4096)
    display_name: DisplayName
    language: Language = Language.RU
