"""Error categories. Each service declares its named errors as subclasses with a stable `code`."""

from decimal import Decimal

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


class AmountChangedError(ConflictError):
    """Its response carries the new amount."""

    code = ErrorCode.AMOUNT_CHANGED

    def __init__(self, amount: Decimal, currency: str, *, expected_amount: Decimal) -> None:
        super().__init__(f"amount={amount} {currency}, expected {expected_amount}")
        self.amount = amount
        self.currency = currency


class RuleError(PorticoError):
    """The request breaks a business rule."""


class RateLimitError(PorticoError):
    """The request exceeds a rate limit."""


class UnavailableError(PorticoError):
    """An external service did not respond."""


class StartupError(Exception):
    """Stops a command; the message is printed as one line."""
