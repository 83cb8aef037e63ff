from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Dialect, ForeignKey, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from portico.models.base import Base, Record, Versioned


class ServiceCode(StrEnum):
    ROOM_HOURS = "room_hours"
    COPIES = "copies"
    MAIL_ITEMS = "mail_items"
    GUEST_PASSES = "guest_passes"


@dataclass(frozen=True)
class Allowance:
    service_code: ServiceCode
    included: Decimal
    unit_price: Decimal


ALLOWANCES_ADAPTER = TypeAdapter(list[Allowance])


class AllowanceList(TypeDecorator[list[Allowance]]):
    """Stores allowances as JSON, with decimals as strings."""

    impl = JSONB
    cache_ok = True

    def process_bind_param(self, value: list[Allowance] | None, dialect: Dialect) -> object:
        return None if value is None else ALLOWANCES_ADAPTER.dump_python(value, mode="json")

    def process_result_value(self, value: object, dialect: Dialect) -> list[Allowance] | None:
        return None if value is None else ALLOWANCES_ADAPTER.validate_python(value)


class Plan(Versioned, Record):
    __tablename__ = "plans"

    name: Mapped[str]
    monthly_fee: Mapped[Decimal]
    allowances: Mapped[list[Allowance]] = mapped_column(AllowanceList)


class PlanTerms(Base):
    """A copy of a member's plan, in force from `start_month` until the member's next row.

    Finished months keep their terms when the plan is edited or the member changes plan.
    """

    __tablename__ = "plan_terms"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    start_month: Mapped[date] = mapped_column(primary_key=True)
    plan_name: Mapped[str]
    monthly_fee: Mapped[Decimal]
    allowances: Mapped[list[Allowance]] = mapped_column(AllowanceList)
