import secrets
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from walkie import limits
from walkie.context import AppContext
from walkie.errors import InvalidInviteError
from walkie.models import Invite, Membership, MembershipStatus, Organisation, User
from walkie.schemas.invites import InviteCreate, InvitePreview, InviteResponse
from walkie.schemas.organisations import OrganisationResponse
from walkie.services import memberships, organisations, permissions, quotas
from walkie.services.events import queue_resource_change
from walkie.services.translations import translate_text
from walkie.settings import Settings

# Without 0, O, 1, I and L, which are easy to confuse.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def describe_invite(invite: Invite, settings: Settings) -> InviteResponse:
    return InviteResponse(
        code=invite.code,
        url=f"{settings.web_url}/invite/{invite.code}",
        org_id=invite.org_id,
        role=invite.role,
        uses_left=invite.uses_left,
        email=invite.email,
        created_by=invite.created_by,
        created_at=invite.created_at,
        expires_at=invite.expires_at,
    )


async def create_invite(
    session: AsyncSession, context: AppContext, *, user_id: str, request: InviteCreate, client_address: str
) -> InviteResponse:
    membership = await memberships.lock_membership(session, org_id=request.org_id, user_id=user_id)
    permissions.require_role_management(membership, request.role)
    now = context.clock.get_time()
    invite = None
    while invite is None:
        invite = await session.scalar(
            insert(Invite)
            .values(
                code="".join(secrets.choice(CODE_ALPHABET) for _ in range(limits.INVITE_CODE_LENGTH)),
                org_id=request.org_id,
                role=request.role,
                uses_left=request.uses_left,
                email=request.email,
                created_by=user_id,
                created_at=now,
                expires_at=now + limits.INVITE_LIFETIME,
            )
            .on_conflict_do_nothing()
            .returning(Invite)
        )
    response = describe_invite(invite, context.settings)
    if request.email is not None:
        await context.rate_limiter.count_request(limits.INVITE_MAILS_PER_USER, user_id)
        await context.rate_limiter.count_request(limits.INVITE_MAILS_PER_ADDRESS, client_address)
        await context.rate_limiter.count_request(limits.INVITE_MAILS_PER_RECIPIENT, request.email)
        await _queue_invite_mail(
            session, context, sender=membership, recipient=request.email, invite=response
        )
    queue_resource_change(session, "invites", org_id=request.org_id)
    return response


async def list_invites(
    session: AsyncSession, settings: Settings, *, membership: Membership, now: datetime
) -> list[InviteResponse]:
    """Return the usable invites, newest first. A code grants its role, so only those the caller may grant."""
    permissions.require_supervisor(membership)
    invites = await session.scalars(
        select(Invite)
        .where(Invite.org_id == membership.org_id, Invite.expires_at > now, Invite.uses_left > 0)
        .order_by(Invite.created_at.desc(), Invite.code)
    )
    return [
        describe_invite(invite, settings)
        for invite in invites
        if permissions.can_manage_role(membership, invite.role)
    ]


async def revoke_invite(session: AsyncSession, *, user_id: str, code: str) -> None:
    invite = await _lock_invite(session, code)
    membership = await memberships.find_active_membership(session, org_id=invite.org_id, user_id=user_id)
    # The same error as for an unknown code, because this route has no rate limit on guesses.
    if membership is None or not permissions.can_manage_role(membership, invite.role):
        raise _create_invalid_invite_error()
    await session.delete(invite)
    queue_resource_change(session, "invites", org_id=invite.org_id)


async def preview_invite(
    session: AsyncSession, context: AppContext, *, user_id: str, code: str, client_address: str
) -> InvitePreview:
    """Return what redeeming `code` would do, without using it."""
    invite, membership = await _check_redemption(session, context, user_id, code, client_address)
    organisation = await session.get_one(Organisation, invite.org_id)
    return InvitePreview(
        org_id=organisation.id,
        organisation_name=organisation.name,
        role=membership.role if membership else invite.role,
        is_member=membership is not None,
    )


async def redeem_invite(
    session: AsyncSession, context: AppContext, *, user_id: str, code: str, client_address: str
) -> OrganisationResponse:
    """Join the invite's organisation. A current member keeps their role and uses nothing up."""
    invite, membership = await _check_redemption(session, context, user_id, code, client_address)
    if membership is None:
        await quotas.require_organisation_quota(session, user_id=user_id)
        await quotas.require_member_quota(session, org_id=invite.org_id)
        invite.uses_left -= 1
        membership = await _activate_membership(session, invite, user_id, context.clock.get_time())
        queue_resource_change(session, "invites", org_id=invite.org_id)
    return await organisations.describe_organisation(session, membership=membership)


async def _check_redemption(
    session: AsyncSession, context: AppContext, user_id: str, code: str, client_address: str
) -> tuple[Invite, Membership | None]:
    """Return the locked invite, with the user's membership if it is already active."""
    await context.rate_limiter.count_request(limits.INVITE_ATTEMPTS_PER_USER, user_id)
    await context.rate_limiter.count_request(limits.INVITE_ATTEMPTS_PER_ADDRESS, client_address)
    invite = await _lock_invite(session, code)
    membership = await session.get(Membership, (invite.org_id, user_id))
    if invite.expires_at <= context.clock.get_time():
        raise _create_invalid_invite_error()
    if membership is not None and membership.removed_at is None:
        return invite, membership
    predates_removal = membership and membership.removed_at and invite.created_at <= membership.removed_at
    if invite.uses_left == 0 or predates_removal:
        raise _create_invalid_invite_error()
    return invite, None


async def _lock_invite(session: AsyncSession, code: str) -> Invite:
    org_id = await session.scalar(select(Invite.org_id).where(Invite.code == code))
    if org_id is not None:
        await memberships.lock_organisation(session, org_id=org_id)
        if invite := await session.get(Invite, code, with_for_update=True):
            return invite
    raise _create_invalid_invite_error()


async def _activate_membership(
    session: AsyncSession, invite: Invite, user_id: str, now: datetime
) -> Membership:
    org_id = invite.org_id
    await session.merge(
        Membership(
            org_id=org_id,
            user_id=user_id,
            role=invite.role,
            status=MembershipStatus.ACTIVE,
            joined_at=now,
            removed_at=None,
        )
    )
    memberships.queue_membership_change(session, org_id=org_id, user_id=user_id)
    return await memberships.get_active_membership(session, org_id=org_id, user_id=user_id)


def _create_invalid_invite_error() -> InvalidInviteError:
    return InvalidInviteError("invite code is unknown, expired, used up or not valid for this user")


async def _queue_invite_mail(
    session: AsyncSession, context: AppContext, *, sender: Membership, recipient: str, invite: InviteResponse
) -> None:
    # A recipient without an account is most likely to read the sender's language.
    language = (
        await session.scalar(select(User.language).where(User.email == recipient)) or sender.user.language
    )
    context.mailer.queue_mail(
        session,
        recipient=recipient,
        subject=translate_text(language, "invite.subject", organisation=sender.organisation.name),
        template_name="invite",
        language=language,
        lifetime=limits.INVITE_LIFETIME,
        values={
            "sender": sender.user.display_name or translate_text(language, "invite.anonymousSender"),
            "organisation": sender.organisation.name,
            "url": invite.url,
            "code": invite.code,
            "days": limits.INVITE_LIFETIME.days,
        },
    )
