import pytest

from tests.factories.accounts import create_headers, create_user


@pytest.fixture
def sign_in_new_user(db, settings):
    return lambda: create_headers(db, settings, create_user(db))
