"""Every route under /desk is on one of these routers, which check the role and the router's permission.

`permission=None` admits all staff. A rule that depends on a request's values is checked by its service.
"""

from enum import Enum

from fastapi import APIRouter, Depends

from portico.api.common.dependencies import CurrentActor, DetachedActor
from portico.api.common.photos import MAX_PHOTO_BYTES, PhotoUploadRoute
from portico.core.errors import ForbiddenError
from portico.models.member import Permission
from portico.services.common.actor import Actor


def create_desk_router(prefix: str = "", *, permission: Permission | None) -> APIRouter:
    async def authorize_request(actor: CurrentActor) -> None:
        check_desk_access(actor, permission)

    return APIRouter(
        prefix=f"/desk{prefix}", tags=build_tags(permission), dependencies=[Depends(authorize_request)]
    )


def create_desk_upload_router(prefix: str, *, permission: Permission | None) -> APIRouter:
    """Create a router for photo uploads, whose routes take DetachedActor."""

    async def authorize_request(actor: DetachedActor) -> None:
        check_desk_access(actor, permission)

    return APIRouter(
        prefix=f"/desk{prefix}",
        tags=build_tags(permission),
        dependencies=[Depends(authorize_request)],
        route_class=PhotoUploadRoute,
        max_body_size=MAX_PHOTO_BYTES,
    )


def check_desk_access(actor: Actor, permission: Permission | None) -> None:
    if not actor.is_staff:
        raise ForbiddenError(f"member_id={actor.member.id} has role={actor.member.role}, expected staff")
    if permission:
        actor.require_permission(permission)


def build_tags(permission: Permission | None) -> list[str | Enum]:
    return [f"Desk: {permission}" if permission else "Desk"]
