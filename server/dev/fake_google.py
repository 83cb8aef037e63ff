from portico.adapters.google import GoogleIdentity


class FakeGoogleVerifier:
    """Accepts an e-mail address as the ID token of a Workspace account with that address."""

    async def verify_token(self, id_token: str) -> GoogleIdentity:
        return GoogleIdentity(
            email=id_token, is_email_verified=True, hosted_domain=id_token.partition("@")[2]
        )
