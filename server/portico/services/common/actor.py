from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from portico.core.contract import ErrorCode
from portico.core.errors import ForbiddenError
from portico.models.center import Center
from portico.models.member import Member, Permission, Role


class PermissionRequiredError(ForbiddenError):
    code = ErrorCode.PERMISSION_REQUIRED


@dataclass(frozen=True)
class Actor:
    """The signed-in member of one request or socket event, with the center and the time of the call."""

    member: Member
    session_id: UUID
    center: Center
    now: datetime

    @property
    def is_staff(self) -> bool:
        return self.member.role == Role.STAFF

    def has_permission(self, permission: Permission) -> bool:
        """Locking the actor's row reloads `member`, who may have been deactivated during the wait."""
        return self.member.active and permission in self.member.permissions

    def require_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise PermissionRequiredError(f"member_id={self.member.id} lacks permission={permission}")

    @property
    def billed_company_id(self) -> UUID | None:
        """The company whose invoices the member may see and pay, if any."""
        return self.member.company_id if self.member.is_billing_contact else None

    @property
    def today(self) -> date:
        return self.center.get_date(self.now)

    @property
    def current_month(self) -> date:
        return self.center.get_month(self.now)
