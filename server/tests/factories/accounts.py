from datetime import UTC, datetime, timedelta
from uuid import uuid4

import bcrypt

from muras.accounts.models import User, UserSession
from muras.accounts.passwords import prehash_password
from muras.accounts.tokens import TokenKind, encode_token
from tests.factories.rows import insert_row

PASSWORD = "correct horse"
PASSWORD_HASH = bcrypt.hashpw(prehash_password(PASSWORD), bcrypt.gensalt(rounds=4)).decode()


def create_user(db, **overrides):
    defaults = {
        "email": f"{uuid4().hex}@example.org",
        "display_name": "Айгерим",
        "language": "ru",
        "password_hash": PASSWORD_HASH,
        "email_verified_at": datetime.now(UTC),
    }
    return insert_row(db, User, defaults, overrides)


def create_user_session(db, user, **overrides):
    defaults = {
        "user_id": user.id,
        "is_opened_by_code": False,
        "expires_at": datetime.now(UTC) + timedelta(days=30),
    }
    return insert_row(db, UserSession, defaults, overrides)


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def create_headers(db, settings, user, **session_overrides):
    """Sign `user` in, and return the request headers of the new session."""
    user_session = create_user_session(db, user, **session_overrides)
    token = encode_token(settings, TokenKind.SESSION, str(user_session.id), user_session.expires_at)
    return build_headers(token)
