"""Test logins: `POST /auth/dev` signs in any address, and `GET /dev/logins` lists the demo people."""

from fastapi import APIRouter

from dev.server.demo_data import DEMO_ORGANISATIONS
from walkie.adapters.sign_in_provider import VerifiedIdentity
from walkie.errors import InvalidFieldError
from walkie.models import Organisation, Plan, Role
from walkie.routes.dependencies import DatabaseSession
from walkie.schemas.auth import SignInRequest
from walkie.schemas.base import ItemList, Schema

DEV_PROVIDER_ID = "dev"

router = APIRouter()


class DemoLogin(Schema):
    email: str
    display_name: str
    role: Role
    organisation_name: str
    plan: Plan


def create_dev_identity(email: str) -> VerifiedIdentity:
    return VerifiedIdentity(issuer=DEV_PROVIDER_ID, subject=email, email=email)


class DevSignInProvider:
    async def verify_credentials(self, credentials: SignInRequest) -> VerifiedIdentity:
        if credentials.email is None:
            raise InvalidFieldError("email", "is required")
        return create_dev_identity(credentials.email)


@router.get("/dev/logins")
async def list_demo_logins(session: DatabaseSession) -> ItemList[DemoLogin]:
    return ItemList(
        items=[
            DemoLogin(
                email=person.email,
                display_name=person.display_name,
                role=person.role,
                organisation_name=organisation.name,
                plan=organisation.plan,
            )
            for organisation in DEMO_ORGANISATIONS
            if await session.get(Organisation, organisation.id)
            for person in organisation.people
            if person.has_login
        ]
    )
