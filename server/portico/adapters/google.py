import re
import time
from dataclasses import dataclass
from typing import Protocol

import httpx
from google.auth import jwt
from google.auth.exceptions import GoogleAuthError

from portico.core.contract import ErrorCode
from portico.core.errors import AuthenticationError, UnavailableError

CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
ISSUERS = ("accounts.google.com", "https://accounts.google.com")
CLOCK_SKEW_SECONDS = 30


class InvalidGoogleTokenError(AuthenticationError):
    code = ErrorCode.INVALID_GOOGLE_TOKEN


class GoogleUnavailableError(UnavailableError):
    code = ErrorCode.GOOGLE_UNAVAILABLE


@dataclass(frozen=True)
class GoogleIdentity:
    email: str
    is_email_verified: bool
    hosted_domain: str | None


class GoogleVerifier(Protocol):
    async def verify_token(self, id_token: str) -> GoogleIdentity:
        """Raise InvalidGoogleTokenError or GoogleUnavailableError."""


class GoogleCertificateVerifier:
    """Checks an ID token's signature, lifetime, audience and issuer."""

    def __init__(self, client_ids: list[str], http_client: httpx.AsyncClient) -> None:
        self._client_ids = client_ids
        self._http_client = http_client
        self._certificates: dict[str, str] = {}
        self._cache_deadline = 0.0

    async def verify_token(self, id_token: str) -> GoogleIdentity:
        if time.monotonic() >= self._cache_deadline:
            await self._refresh_certificates()
        try:
            claims = jwt.decode(  # type: ignore[no-untyped-call]
                id_token,
                certs=self._certificates,
                audience=self._client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except (ValueError, RecursionError, GoogleAuthError):
            # google-auth's messages can quote the token.
            raise InvalidGoogleTokenError("idToken has an invalid signature, lifetime or audience") from None
        if claims.get("iss") not in ISSUERS:
            raise InvalidGoogleTokenError(f"idToken has iss={claims.get('iss')!r}, expected one of {ISSUERS}")
        return GoogleIdentity(
            email=claims.get("email", "").lower(),
            is_email_verified=claims.get("email_verified") is True,
            hosted_domain=claims.get("hd"),
        )

    async def _refresh_certificates(self) -> None:
        try:
            response = (await self._http_client.get(CERTIFICATES_URL)).raise_for_status()
            self._certificates = response.json()
        except (httpx.HTTPError, ValueError) as error:
            raise GoogleUnavailableError(f"GET {CERTIFICATES_URL} failed: {error!r}") from error
        max_age = re.search(r"max-age=(\d+)", response.headers.get("Cache-Control", ""))
        self._cache_deadline = time.monotonic() + (int(max_age[1]) if max_age else 0)
