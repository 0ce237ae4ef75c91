"""Signed tokens. The audience keeps a token of one kind from passing as the other."""

from datetime import datetime
from enum import StrEnum

import jwt

from muras.settings import Settings

ALGORITHM = "HS256"


class TokenKind(StrEnum):
    SESSION = "session"
    SIGNUP = "signup"


def encode_token(settings: Settings, kind: TokenKind, subject: str, expires_at: datetime) -> str:
    claims = {"aud": kind, "sub": subject, "exp": expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, kind: TokenKind, token: str) -> str | None:
    """Return the subject, or None if `token` is forged, expired or of another kind."""
    try:
        claims = jwt.decode(
            token, settings.jwt_secret.get_secret_value(), [ALGORITHM], audience=kind
        )
    except jwt.InvalidTokenError:
        return None
    return str(claims["sub"])
