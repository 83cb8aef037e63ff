"""Responses that the app saves as files."""

from fastapi import Response


class PdfResponse(Response):
    media_type = "application/pdf"


class CsvResponse(Response):
    media_type = "text/csv"


def build_download_headers(file_name: str) -> dict[str, str]:
    """Pass no user input in `file_name`, which is not escaped."""
    return {"Content-Disposition": f'attachment; filename="{file_name}"', "Cache-Control": "no-store"}
