"""Error categories. Each service declares its named errors as subclasses with a stable `code`."""

from portico.core.contract import ErrorCode


class PorticoError(Exception):
    code: ErrorCode
    # The request field at fault, in camelCase, for an error that a form shows beside its input.
    field: str | None = None


class AuthenticationError(PorticoError):
    code = ErrorCode.UNAUTHENTICATED


class ForbiddenError(PorticoError):
    code = ErrorCode.FORBIDDEN


class NotFoundError(PorticoError):
    code = ErrorCode.NOT_FOUND


class ConflictError(PorticoError):
    """The request is valid, but the current state of a record does not allow it."""


class RuleError(PorticoError):
    """The request breaks a business rule."""


class RateLimitError(PorticoError):
    """The request exceeds a rate limit."""


class UnavailableError(PorticoError):
    """An external service did not respond."""


class StartupError(Exception):
    """Stops a command; the message is printed as one line."""
