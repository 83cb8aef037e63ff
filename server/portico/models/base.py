from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, Index, MetaData, Numeric, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            list[str]: ARRAY(Text),
            datetime: DateTime(timezone=True),
            Decimal: Numeric(18, 2),
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


class Record(Base):
    """A table whose primary key is a random UUID."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


class Versioned:
    """A record that a form edits; see services/common/versions.py."""

    version: Mapped[int] = mapped_column(default=1, server_default="1")


class AuditKind(StrEnum):
    MONEY = "money"
    PEOPLE = "people"
    RECEPTION = "reception"
    SETTINGS = "settings"


class Audited:
    """A record that Desk writes; see services/audit/audit_log.py."""

    audit_kind: ClassVar[AuditKind]
    # The attributes that an audit event copies. Never list the text of a call, mail, chat or ticket.
    audit_fields: ClassVar[tuple[str, ...]] = ()
    # Like `audit_fields`, but erased when the person deletes their account.
    personal_audit_fields: ClassVar[tuple[str, ...]] = ()


def build_trigram_index(table_name: str, column_name: str) -> Index:
    """Build an index that serves substring searches."""
    return Index(
        f"ix_{table_name}_{column_name}_trigram",
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
    )
