import stat
import time
from dataclasses import replace
from datetime import timedelta

import jwt
import pytest

from gatebook.auth.tokens import TokenCodec, load_token_codec
from gatebook.errors import OperatorError
from tests.support.api import get_error, unlock_driver
from tests.support.servers import open_test_client


def decode_unverified(token):
    return jwt.decode(token, options={"verify_signature": False})


def get_remaining_days(token):
    return round((decode_unverified(token)["exp"] - time.time()) / 86400)


def reissue_token(session, context, lifetime):
    token = context.token_codec.encode(context.token_codec.decode(session.token), lifetime)
    return replace(session, token=token)


def test_token_lasts_90_days(driver):
    assert get_remaining_days(driver.token) == 90


def test_session_renews_token(driver, context):
    expiring_session = reissue_token(driver, context, timedelta(days=1))

    assert get_remaining_days(expiring_session.get("/session").json()["token"]) == 90


def test_expired_token_returns_401(driver, context):
    expired_session = reissue_token(driver, context, timedelta(seconds=-1))

    assert get_error(expired_session.get("/session")) == (401, "invalid_session")


def test_token_signed_with_other_secret_returns_401(driver, context):
    token = TokenCodec(b"x" * 64).encode(context.token_codec.decode(driver.token))

    assert get_error(replace(driver, token=token).get("/session")) == (401, "invalid_session")


def test_unsigned_token_returns_401(driver):
    token = jwt.encode(decode_unverified(driver.token), None, algorithm="none")

    assert get_error(replace(driver, token=token).get("/session")) == (401, "invalid_session")


@pytest.mark.parametrize("header", [b"Bearer", b"Bearer a.b.c", b"Bearer \xff", b"Basic YTpi"])
def test_malformed_authorization_header_returns_401(client, header):
    response = client.get("/session", headers={"Authorization": header})

    assert get_error(response) == (401, "invalid_session")


def test_token_survives_server_restart(settings, store):
    with open_test_client(settings) as client:
        driver = unlock_driver(client, store)

    with open_test_client(settings) as client:
        assert replace(driver, client=client).get("/session").status_code == 200


def test_token_secret_has_mode_0600(context, settings):
    assert stat.S_IMODE(settings.token_secret_path.stat().st_mode) == 0o600


@pytest.mark.parametrize("secret", [b"", b"short"])
def test_damaged_token_secret_is_reported(settings, secret):
    settings.token_secret_path.write_bytes(secret)

    with pytest.raises(OperatorError, match="token-secret is damaged"):
        load_token_codec(settings.token_secret_path)


def test_deleting_token_secret_ends_sessions(settings, store):
    with open_test_client(settings) as client:
        driver = unlock_driver(client, store)

    settings.token_secret_path.unlink()

    with open_test_client(settings) as client:
        assert replace(driver, client=client).get("/session").status_code == 401
