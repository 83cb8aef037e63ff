"""Keeps a form that was opened earlier from overwriting a later edit."""

from portico.core.contract import ErrorCode
from portico.core.errors import ConflictError
from portico.models.base import Versioned
from portico.schemas.common.base import EditRequest


class VersionConflictError(ConflictError):
    code = ErrorCode.VERSION_CONFLICT


def advance_version(record: Versioned, request: EditRequest) -> None:
    """Count an edit of the locked `record`. Raise VersionConflictError for an outdated `request`."""
    if request.version not in (None, record.version):
        raise VersionConflictError(f"version={request.version}, expected {record.version}")
    record.version += 1
