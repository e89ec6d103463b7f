import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from aiosmtplib import SMTPException

from gatebook.config import Settings
from gatebook.jobs.mail import send_access_code_notice
from tests.support.servers import HOST
from tests.support.smtp import SmtpServer


def build_settings(data_directory, smtp_server, **overrides):
    return Settings(
        data_directory=data_directory,
        redis_url=f"redis://{HOST}:1",
        smtp_host=HOST,
        smtp_port=smtp_server.port,
        mail_sender="gatebook@example.com",
        **overrides,
    )


@pytest.fixture
def plaintext_settings(data_directory, smtp_server):
    return build_settings(data_directory, smtp_server, smtp_security="none")


def test_notice_tells_contact_address_which_store(plaintext_settings, smtp_server, store):
    send_access_code_notice(plaintext_settings, store.id)

    (message,) = smtp_server.messages
    assert message["To"] == "owner@example.com"
    assert "replaced the Gatebook access code for Café Nord" in message.get_content()


def test_store_without_contact_address_gets_no_notice(plaintext_settings, smtp_server, other_store):
    send_access_code_notice(plaintext_settings, other_store.id)

    assert smtp_server.messages == []


def test_default_settings_refuse_server_without_starttls(data_directory, smtp_server, store):
    with pytest.raises(SMTPException, match="STARTTLS"):
        send_access_code_notice(build_settings(data_directory, smtp_server), store.id)


@pytest.mark.filterwarnings("ignore:Requiring AUTH while not requiring TLS")
@pytest.mark.parametrize(
    ("security", "context_option"), [("starttls", "tls_context"), ("tls", "ssl_context")]
)
def test_notice_is_sent_over_tls_with_login(
    data_directory, store, monkeypatch, security, context_option
):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(data_directory / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(data_directory / "ca.pem"))
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(HOST).configure_cert(tls_context)
    server = SmtpServer(
        **{context_option: tls_context},
        auth_required=True,
        auth_require_tls=False,
        authenticator=lambda *arguments: AuthResult(success=arguments[-1] == (b"user", b"secret")),
    )
    settings = build_settings(
        data_directory, server, smtp_security=security, smtp_username="user", smtp_password="secret"
    )

    server.controller.start()
    try:
        send_access_code_notice(settings, store.id)
    finally:
        server.controller.stop()

    assert len(server.messages) == 1
