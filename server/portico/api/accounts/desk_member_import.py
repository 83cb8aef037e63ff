from typing import Annotated

from fastapi import APIRouter, File

from portico.api.common.dependencies import CurrentActor, CurrentRuntime, Database
from portico.schemas.accounts.member_import import ImportPreview, ImportSummary
from portico.services.accounts import member_import
from portico.services.accounts.member_import.table import MAX_FILE_BYTES

MULTIPART_OVERHEAD_BYTES = 4096
MAX_BODY_BYTES = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES

router = APIRouter(prefix="/members/import")

CsvUpload = Annotated[
    bytes, File(description="CSV with the columns email, name, company, plan and optionally opening balance.")
]


@router.post("/preview", max_body_size=MAX_BODY_BYTES)
async def preview_member_import(file: CsvUpload, db: Database, actor: CurrentActor) -> ImportPreview:
    return await member_import.preview_import(db, actor=actor, content=file)


@router.post("", status_code=201, max_body_size=MAX_BODY_BYTES)
async def import_members(
    file: CsvUpload, db: Database, actor: CurrentActor, runtime: CurrentRuntime
) -> ImportSummary:
    return await member_import.import_members(
        db, actor=actor, content=file, public_url=str(runtime.settings.public_url)
    )
