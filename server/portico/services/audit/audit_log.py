"""Writes audit events. Every Desk write calls `add_event` after its change, in the same transaction."""

from collections.abc import Collection, Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from portico.core.audit_actions import AuditAction
from portico.core.contract import ChangeEvent
from portico.models.audit_event import AuditEvent, AuditPersonalValues
from portico.models.base import Audited, Record
from portico.models.company import Company
from portico.models.invoice import Invoice
from portico.models.member import Member
from portico.services.common import events
from portico.services.common.actor import Actor

Values = Mapping[str, object]


def read_values(record: Audited, **extra_values: object) -> Values:
    """Read the record's owners and audit fields. An edit calls this first, for `old_values`."""
    field_names = (*record.audit_fields, *record.personal_audit_fields)
    return {name: getattr(record, name) for name in field_names} | read_owner_ids(record) | extra_values


def read_owner_ids(record: Audited) -> dict[str, UUID | None]:
    return {
        "member_id": find_related_id(record, Member, "member_id"),
        "company_id": find_related_id(record, Company, "company_id"),
        "invoice_id": find_related_id(record, Invoice, "invoice_id"),
    }


async def add_event(
    db: AsyncSession,
    actor: Actor,
    action: AuditAction,
    record: Audited,
    *,
    old_values: Values | None = None,
    **extra_values: object,
) -> None:
    """`extra_values` are facts that the record does not hold, such as the name of its room."""
    # Gives a new record its id and its defaults.
    await db.flush()
    new_values = read_values(record, **extra_values)
    changed_values = {name: value for name, value in (old_values or {}).items() if value != new_values[name]}
    personal_names = set(record.personal_audit_fields)
    owner_ids = read_owner_ids(record)
    other_names = new_values.keys() - personal_names - owner_ids.keys()
    record_id = getattr(record, "id", None)
    event = AuditEvent(
        occurred_at=actor.now,
        actor_id=actor.member.id,
        action=action,
        kind=record.audit_kind,
        record_id=record_id if isinstance(record_id, UUID) else None,
        **owner_ids,
        previous_member_id=changed_values.get("member_id"),
        previous_company_id=changed_values.get("company_id"),
        new_values=serialize_values(new_values, other_names, actor),
        old_values=serialize_values(changed_values, other_names, actor),
    )
    db.add(event)
    events.publish_event(db, ChangeEvent.AUDIT_EVENT, channels=[events.STAFF_CHANNEL])
    if personal_names:
        personal_values = AuditPersonalValues(
            event=event,
            record_id=event.record_id,
            new_values=serialize_values(new_values, personal_names, actor),
            old_values=serialize_values(changed_values, personal_names, actor),
        )
        db.add(personal_values)


def find_related_id(record: Audited, model: type[Record], column_name: str) -> UUID | None:
    """Return the id of `record` if it is a `model`, or else of the one that it refers to."""
    return record.id if isinstance(record, model) else getattr(record, column_name, None)


def serialize_values(values: Values, field_names: Collection[str], actor: Actor) -> dict[str, Any]:
    """Convert to the API's JSON: names in camelCase, and instants with the center's offset."""
    return {
        to_camel(name): to_jsonable_python(
            value.astimezone(actor.center.zone) if isinstance(value, datetime) else value
        )
        for name, value in values.items()
        if name in field_names
    }


async def erase_personal_values(db: AsyncSession, *, record_id: UUID) -> None:
    await db.execute(delete(AuditPersonalValues).where(AuditPersonalValues.record_id == record_id))
