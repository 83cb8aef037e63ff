"""Responses that the app saves as files."""

from fastapi import Response


class PdfResponse(Response):
    media_type = "application/pdf"


class CsvResponse(Response):
    media_type = "text/csv"


def build_download_headers(file_name: str) -> dict[str, str]:
    """`file_name` is not escaped, so it must hold no user input."""
    return {"Content-Disposition": f'attachment; filename="{file_name}"', "Cache-Control": "no-store"}
