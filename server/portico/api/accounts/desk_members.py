from portico.api.common.dependencies import (
    CurrentActor,
    Cursor,
    Database,
    MemberId,
    SearchQuery,
)
from portico.api.common.desk_routers import create_desk_router
from portico.api.common.idempotency import Idempotency
from portico.models.member import Permission
from portico.schemas.accounts.members import (
    DeskMemberOverview,
    DeskMemberPage,
    DeskMemberResponse,
    InvitationRequest,
    MemberGroup,
    MemberUpdate,
    PlanStartRequest,
)
from portico.schemas.accounts.profile import ProfileResponse
from portico.schemas.billing.issuing import ChangePreview
from portico.services.accounts import (
    invitations,
    member_overview,
    member_search,
    member_sign_ins,
    member_updates,
)
from portico.services.accounts.companies import effect_previews

router = create_desk_router("/members", permission=None)
billing_router = create_desk_router("/members", permission=Permission.BILLING)


@router.get("")
async def list_desk_members(
    db: Database, group: MemberGroup = "active", query: SearchQuery = "", cursor: Cursor = None
) -> DeskMemberPage:
    return await member_search.list_members(db, group=group, query=query, cursor=cursor)


@router.post("/preview")
async def preview_invitation(body: PlanStartRequest, db: Database, actor: CurrentActor) -> ChangePreview:
    return await effect_previews.preview_plan_start(db, actor=actor, request=body)


@router.post("", status_code=201)
async def invite_member(
    body: InvitationRequest, db: Database, actor: CurrentActor, idempotency: Idempotency
) -> ProfileResponse:
    member = await invitations.invite_member(db, actor=actor, request=body)
    return idempotency.store_response(member, subject_member_id=member.id)


@router.get("/{memberId}")
async def get_desk_member(member_id: MemberId, db: Database, actor: CurrentActor) -> DeskMemberOverview:
    return await member_overview.get_overview(db, actor=actor, member_id=member_id)


@router.patch("/{memberId}")
async def update_member(
    member_id: MemberId, body: MemberUpdate, db: Database, actor: CurrentActor
) -> DeskMemberResponse:
    return await member_updates.update_member(db, actor=actor, member_id=member_id, request=body)


@router.post("/{memberId}/invitation", status_code=204)
async def resend_invitation(member_id: MemberId, db: Database, actor: CurrentActor) -> None:
    await invitations.resend_invitation(db, actor=actor, member_id=member_id)


@billing_router.delete("/{memberId}/sign-in-lock", status_code=204)
async def clear_sign_in_lock(member_id: MemberId, db: Database, actor: CurrentActor) -> None:
    await member_sign_ins.clear_lockout(db, actor=actor, member_id=member_id)


@billing_router.delete("/{memberId}/sessions", status_code=204)
async def revoke_member_sessions(member_id: MemberId, db: Database, actor: CurrentActor) -> None:
    await member_sign_ins.sign_out_member(db, actor=actor, member_id=member_id)
