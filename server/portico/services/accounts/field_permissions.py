"""The permission that each field of a member or a company needs. An unlisted field needs `billing`."""

from collections.abc import Mapping

from portico.models.company import Company
from portico.models.member import Member, Permission, Role
from portico.schemas.accounts.companies import CompanyUpdate
from portico.schemas.accounts.members import InvitationRequest, MemberUpdate
from portico.services.common.actor import Actor

RECEPTION_MEMBER_FIELDS = {"name", "phone"}
RECEPTION_COMPANY_FIELDS = {"office_number", "greeting", "note"}
ADMIN_MEMBER_FIELDS = {"role", "permissions"}
# Null clears these fields of MemberUpdate, and keeps the others.
CLEARABLE_MEMBER_FIELDS = {"phone", "end_date"}


def authorize_invitation(actor: Actor, request: InvitationRequest) -> None:
    if request.role == Role.STAFF or request.permissions:
        actor.require_permission(Permission.ADMIN)
    is_backdated = request.start_date is not None and request.start_date < actor.current_month
    if request.company_id or is_backdated:
        actor.require_permission(Permission.BILLING)


def authorize_account_change(actor: Actor, member: Member) -> None:
    if member.role == Role.STAFF:
        actor.require_permission(Permission.ADMIN)


def authorize_member_update(actor: Actor, member: Member, request: MemberUpdate) -> None:
    authorize_account_change(actor, member)
    values = {
        name: value
        for name, value in request.model_dump().items()
        if value is not None or name in CLEARABLE_MEMBER_FIELDS
    }
    changed_fields = list_changed_fields(member, values)
    if changed_fields & ADMIN_MEMBER_FIELDS:
        actor.require_permission(Permission.ADMIN)
    if changed_fields - RECEPTION_MEMBER_FIELDS:
        actor.require_permission(Permission.BILLING)


def authorize_company_update(actor: Actor, company: Company, request: CompanyUpdate) -> None:
    if list_changed_fields(company, request.model_dump()) - RECEPTION_COMPANY_FIELDS:
        actor.require_permission(Permission.BILLING)


def list_changed_fields(record: Member | Company, values: Mapping[str, object]) -> set[str]:
    """Omit the fields that a form sends back unchanged."""
    return {name for name, value in values.items() if value != getattr(record, name, None)}
