from typing import Annotated

from fastapi import Depends, File, Query

from portico.api.common.dependencies import CurrentActor, Database
from portico.api.common.desk_routers import create_desk_router
from portico.models.member import Permission
from portico.schemas.accounts.member_import import ImportPreview, ImportSummary, StartMonth
from portico.services.accounts import member_import
from portico.services.accounts.member_import import ImportOptions
from portico.services.accounts.member_import.table import MAX_FILE_BYTES

MULTIPART_OVERHEAD_BYTES = 4096
MAX_BODY_BYTES = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES

router = create_desk_router("/members/import", permission=Permission.BILLING)

FILE_DESCRIPTION = (
    "CSV with the columns email, name, company and plan. Optional: opening balance, phone, start date, "
    "billing address, tax id, purchase order and billing email."
)

CsvUpload = Annotated[bytes, File(description=FILE_DESCRIPTION)]


async def get_options(
    group_by_company: Annotated[
        bool, Query(alias="groupByCompany", description="New rows with the same company become one company.")
    ] = False,
    start_month: Annotated[
        StartMonth, Query(alias="startMonth", description="For the rows without a start date.")
    ] = "current",
) -> ImportOptions:
    return ImportOptions(group_by_company, start_month)


Options = Annotated[ImportOptions, Depends(get_options)]


@router.post("/preview", max_body_size=MAX_BODY_BYTES)
async def preview_member_import(
    file: CsvUpload, options: Options, db: Database, actor: CurrentActor
) -> ImportPreview:
    return await member_import.preview_import(db, actor=actor, content=file, options=options)


@router.post("", status_code=201, max_body_size=MAX_BODY_BYTES)
async def import_members(
    file: CsvUpload, options: Options, db: Database, actor: CurrentActor
) -> ImportSummary:
    return await member_import.import_members(db, actor=actor, content=file, options=options)
