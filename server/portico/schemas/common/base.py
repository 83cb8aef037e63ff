from decimal import Decimal
from typing import Generic, TypeVar

from pydantic import AliasGenerator, BaseModel, ConfigDict, Field, field_validator, model_validator
from pydantic.alias_generators import to_camel

MAX_VALUE_COUNT = 10_000
MAX_DECIMAL_EXPONENT = 10

ItemT = TypeVar("ItemT")


class RequestSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")

    @model_validator(mode="before")
    @classmethod
    def check_value_count(cls, body: object) -> object:
        """Bound the memory of validation, whose errors take over 1 GB for 1 MB of invalid values."""
        values = [body]
        for value in values:
            if isinstance(value, dict):
                values.extend(value.values())
            elif isinstance(value, list):
                values.extend(value)
            if len(values) > MAX_VALUE_COUNT:
                raise ValueError(f"expected at most {MAX_VALUE_COUNT} values")
        return body

    @field_validator("*")
    @classmethod
    def check_decimal_exponent(cls, value: object) -> object:
        """Refuse a value such as 0e999999, which passes the range checks and overflows in PostgreSQL."""
        if isinstance(value, Decimal) and abs(int(value.as_tuple().exponent)) > MAX_DECIMAL_EXPONENT:
            raise ValueError(f"expected an exponent from -{MAX_DECIMAL_EXPONENT} to {MAX_DECIMAL_EXPONENT}")
        return value


class EditRequest(RequestSchema):
    version: int | None = Field(
        default=None,
        exclude=True,
        description="The version that was edited. Another than the current one is a 409.",
    )


class ResponseSchema(BaseModel):
    """Validates from ORM entities, result rows and dataclasses by attribute name."""

    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class VersionedResponse(ResponseSchema):
    version: int


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None
