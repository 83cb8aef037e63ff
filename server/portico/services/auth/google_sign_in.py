from portico.adapters.google import GoogleVerifier
from portico.core.contract import ErrorCode
from portico.core.errors import ForbiddenError


class GoogleSignInDisabledError(ForbiddenError):
    code = ErrorCode.GOOGLE_SIGN_IN_DISABLED


class GoogleAccountUnsupportedError(ForbiddenError):
    code = ErrorCode.GOOGLE_ACCOUNT_UNSUPPORTED


async def get_verified_email(verifier: GoogleVerifier | None, *, id_token: str) -> str:
    """Return the token's address if Google is authoritative for it: a Gmail or Workspace account."""
    if verifier is None:
        raise GoogleSignInDisabledError("GOOGLE_CLIENT_IDS is not set")
    identity = await verifier.verify_token(id_token)
    is_hosted_by_google = identity.email.endswith("@gmail.com") or bool(identity.hosted_domain)
    if not (identity.is_email_verified and is_hosted_by_google):
        raise GoogleAccountUnsupportedError("idToken is not of a verified Gmail or Workspace account")
    return identity.email
