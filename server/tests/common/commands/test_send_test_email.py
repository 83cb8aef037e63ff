import socket

import pytest
from click.testing import CliRunner

from portico.adapters import smtp
from portico.cli import cli
from tests.support.processes import build_environment
from tests.support.smtp import (
    SMTP_PASSWORD,
    SMTP_USERNAME,
    authenticate_client,
    create_tls_context,
    find_free_port,
    run_smtp_server,
)

NO_LOGIN = {"SMTP_USERNAME": "", "SMTP_PASSWORD": ""}


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def certificate_path(tmp_path):
    return tmp_path / "certificate.pem"


@pytest.fixture
def run_mail_server(port, certificate_path):
    context = create_tls_context(certificate_path)
    options_by_security = {
        "starttls": {"tls_context": context, "require_starttls": True, "auth_required": True},
        # aiosmtpd counts only STARTTLS as encryption.
        "tls": {"ssl_context": context, "auth_require_tls": False},
        "none": {},
    }
    return lambda security, refusals=None: run_smtp_server(
        port, refusals, authenticator=authenticate_client, **options_by_security[security]
    )


@pytest.fixture
def run_command(port, certificate_path):
    environment = build_environment("postgresql://localhost/unused", smtp_port=port) | {
        "SMTP_SECURITY": "starttls",
        "SMTP_USERNAME": SMTP_USERNAME,
        "SMTP_PASSWORD": SMTP_PASSWORD,
        "SSL_CERT_FILE": str(certificate_path),
    }
    return lambda recipient="rosa@example.com", **variables: CliRunner().invoke(
        cli, ["send-test-email", recipient], env=environment | variables, catch_exceptions=False
    )


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_message_arrives_with_tls_and_login(run_mail_server, run_command, security):
    with run_mail_server(security) as messages:
        result = run_command(SMTP_SECURITY=security)

    assert result.exit_code == 0, result.output
    assert [message["To"] for message in messages] == ["rosa@example.com"]


@pytest.mark.parametrize(
    ("server_security", "variables", "expected_names"),
    [
        ("none", {}, "SMTP_SECURITY"),
        ("starttls", {"SMTP_SECURITY": "tls"}, "SMTP_SECURITY"),
        ("starttls", {"SMTP_SECURITY": "none"}, "SMTP_SECURITY"),
        ("starttls", {"SMTP_SECURITY": "none", **NO_LOGIN}, "SMTP_SECURITY"),
        ("starttls", {"SSL_CERT_FILE": None}, "the certificate of SMTP_HOST"),
        ("tls", {"SMTP_SECURITY": "tls", "SSL_CERT_FILE": None}, "the certificate of SMTP_HOST"),
        ("starttls", {"SMTP_HOST": "localhost"}, "the certificate of SMTP_HOST"),
        ("starttls", {"SMTP_PASSWORD": f"{SMTP_PASSWORD}-old"}, "SMTP_USERNAME and SMTP_PASSWORD"),
        ("starttls", NO_LOGIN, "SMTP_USERNAME and SMTP_PASSWORD"),
    ],
)
def test_incorrect_setting_is_named(run_mail_server, run_command, server_security, variables, expected_names):
    with run_mail_server(server_security):
        result = run_command(**variables)

    assert result.exit_code == 1
    assert result.output.startswith(f"Error: Check {expected_names}: ")
    assert SMTP_PASSWORD not in result.output


def test_starttls_on_implicit_tls_port_names_security(run_mail_server, run_command, monkeypatch):
    monkeypatch.setattr(smtp, "CONNECT_TIMEOUT_SECONDS", 1)

    with run_mail_server("tls"):
        assert run_command().output.startswith("Error: Check SMTP_SECURITY: ")


def test_refused_sender_is_named(run_mail_server, run_command):
    with run_mail_server("starttls", {"MAIL": ["550 Not allowed"]}):
        assert run_command().output == "Error: Check SMTP_FROM: the mail server answered 550 Not allowed\n"


def test_closed_port_is_named(run_command):
    assert run_command().output.startswith("Error: Check SMTP_PORT")


def test_unresolved_host_is_named(run_command, monkeypatch):
    def stub_getaddrinfo(*_arguments):
        raise socket.gaierror(socket.EAI_NONAME, "Name or service not known")

    monkeypatch.setattr(socket, "getaddrinfo", stub_getaddrinfo)

    assert run_command(SMTP_HOST="smtp.invalid").output.startswith("Error: Check SMTP_HOST: ")


@pytest.mark.parametrize("host", ["smtp://localhost", "localhost:587", "smtp..invalid", "localhost "])
def test_malformed_host_is_named(run_command, host):
    assert run_command(SMTP_HOST=host).output.startswith("Error: SMTP_HOST is invalid")


def test_malformed_recipient_is_named(run_command):
    assert run_command("rosa").output.startswith("Error: RECIPIENT='rosa' is invalid")
