from dataclasses import dataclass

from portico.models.center import Center


@dataclass(frozen=True)
class Branding:
    """What identifies the center on its e-mails and web pages."""

    center: Center
    # The JPEG thumbnail.
    logo: bytes | None = None
