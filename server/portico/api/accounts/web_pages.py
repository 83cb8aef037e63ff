"""The pages that a browser opens without a session."""

from urllib.parse import urlsplit

from fastapi import APIRouter
from fastapi.responses import HTMLResponse, RedirectResponse, Response

from portico.api.common.dependencies import CurrentRuntime, Database
from portico.core.contract import ACCOUNT_DELETION_PAGE_PATH, LINK_PAGE_PREFIX, PRIVACY_PAGE_PATH
from portico.services.accounts import web_pages
from portico.services.common.center import get_branding

router = APIRouter(include_in_schema=False)


@router.get("/")
async def get_welcome_page(db: Database, runtime: CurrentRuntime) -> HTMLResponse:
    return HTMLResponse(web_pages.render_welcome_page(runtime, await get_branding(db)))


@router.get(LINK_PAGE_PREFIX + "/{deep_link:path}")
async def get_link_page(db: Database, runtime: CurrentRuntime, deep_link: str) -> HTMLResponse:
    return HTMLResponse(web_pages.render_welcome_page(runtime, await get_branding(db), deep_link))


@router.get(PRIVACY_PAGE_PATH)
async def get_privacy_page(db: Database, runtime: CurrentRuntime) -> Response:
    branding = await get_branding(db)
    privacy_url = branding.center.privacy_url
    # A redirect to this page's own URL would loop.
    if privacy_url and not is_same_page(privacy_url, runtime.settings.build_url(PRIVACY_PAGE_PATH)):
        return RedirectResponse(privacy_url)
    return HTMLResponse(web_pages.render_privacy_page(runtime, branding))


@router.get(ACCOUNT_DELETION_PAGE_PATH)
async def get_account_deletion_page(db: Database, runtime: CurrentRuntime) -> HTMLResponse:
    return HTMLResponse(web_pages.render_account_deletion_page(runtime, await get_branding(db)))


def is_same_page(first_url: str, second_url: str) -> bool:
    first, second = urlsplit(first_url), urlsplit(second_url)
    return first.netloc == second.netloc and first.path.rstrip("/") == second.path.rstrip("/")
