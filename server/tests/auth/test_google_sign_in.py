import time

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from jwt.utils import base64url_encode

from portico.adapters.google import GoogleCertificateVerifier
from tests.support.responses import get_error

CLIENT_ID = "portico.apps.googleusercontent.com"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PUBLIC_KEY_PEM = (
    PRIVATE_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo).decode()
)


def build_sign_in_request(private_key=PRIVATE_KEY, **overrides):
    # google-auth reads the system clock.
    issued_at = int(time.time())
    claims = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "iat": issued_at,
        "exp": issued_at + 600,
        "email": "Ana@example.com",
        "email_verified": True,
        "hd": "example.com",
    }
    return {
        "idToken": jwt.encode(
            claims | overrides, jwt.Key.load(private_key, "RS256"), "RS256", {"kid": "key-1"}
        )
    }


def build_verifier(handle_request):
    return GoogleCertificateVerifier(
        [CLIENT_ID], httpx.AsyncClient(transport=httpx.MockTransport(handle_request))
    )


@pytest.fixture(autouse=True)
def certificate_requests(runtime, member):
    requests = []

    def serve_certificates(request):
        requests.append(request)
        return httpx.Response(200, json={"key-1": PUBLIC_KEY_PEM}, headers={"Cache-Control": "max-age=3600"})

    runtime.adapters.google_verifier = build_verifier(serve_certificates)
    return requests


async def test_workspace_account_signs_in(anonymous_client, member):
    response = await anonymous_client.post("/auth/google", json=build_sign_in_request())

    assert response.json()["member"]["id"] == str(member.id)


async def test_gmail_account_signs_in(anonymous_client, factory):
    await factory.create_member(email="maya@gmail.com")

    response = await anonymous_client.post(
        "/auth/google", json=build_sign_in_request(email="maya@gmail.com", hd=None)
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"aud": "another-app"}, "invalid_google_token"),
        ({"iss": "https://issuer.example"}, "invalid_google_token"),
        ({"exp": 1}, "invalid_google_token"),
        ({"private_key": rsa.generate_private_key(65537, 2048)}, "invalid_google_token"),
        ({"email_verified": False}, "google_account_unsupported"),
        ({"hd": None}, "google_account_unsupported"),
        ({"email": "nobody@example.com"}, "not_registered"),
    ],
)
async def test_unacceptable_token_is_refused(anonymous_client, overrides, expected_code):
    response = await anonymous_client.post("/auth/google", json=build_sign_in_request(**overrides))

    assert response.json()["code"] == expected_code


async def test_certificates_are_cached(anonymous_client, certificate_requests):
    for _ in range(2):
        await anonymous_client.post("/auth/google", json=build_sign_in_request())

    assert len(certificate_requests) == 1


@pytest.mark.parametrize("status", [200, 500])
async def test_google_outage_is_reported_as_unavailable(anonymous_client, runtime, status):
    runtime.adapters.google_verifier = build_verifier(lambda _request: httpx.Response(status, html="<html>"))

    response = await anonymous_client.post("/auth/google", json=build_sign_in_request())

    assert get_error(response) == (503, "google_unavailable")


async def test_google_sign_in_is_off_without_client_ids(anonymous_client, runtime):
    runtime.adapters.google_verifier = None

    response = await anonymous_client.post("/auth/google", json=build_sign_in_request())

    assert response.json()["code"] == "google_sign_in_disabled"


@pytest.mark.parametrize(
    "header",
    [b"[" * 2900, b"[]", b"\xff", b'{"alg": "none"}', b'{"alg": "ES256", "kid": "key-1"}'],
    ids=["deeply_nested", "array", "not_utf8", "unsigned", "other_key_type"],
)
async def test_token_with_malformed_header_is_refused(anonymous_client, header):
    id_token = f"{base64url_encode(header).decode()}.e30.e30"

    response = await anonymous_client.post("/auth/google", json={"idToken": id_token})

    assert response.json()["code"] == "invalid_google_token"
