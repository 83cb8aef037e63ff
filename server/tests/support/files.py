"""Reads the PDF and CSV files that routes and e-mails carry."""

import csv
from io import BytesIO, StringIO

from pypdf import PdfReader


def read_pdf_pages(content):
    return PdfReader(BytesIO(content), strict=True).pages


def extract_page_texts(content):
    return [" ".join(page.extract_text().split()) for page in read_pdf_pages(content)]


async def download_pdf(client, document):
    return (await client.get(document["pdfUrl"])).raise_for_status().content


def read_csv_rows(response):
    return list(csv.DictReader(StringIO(response.raise_for_status().content.decode("utf-8-sig"))))
