from fastapi import APIRouter, Response, UploadFile

from walkie.routes.dependencies import Context, CurrentUser, DatabaseSession, LockedUser, Now, PathId
from walkie.schemas.users import AccountExport, LanguageUpdate, ProfileUpdate, UserResponse
from walkie.services import account_deletion, account_export, photos, users

PHOTO_UPLOAD_PATH = "/me/photo"

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_me(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.put("/me")
async def update_profile(body: ProfileUpdate, user: LockedUser, session: DatabaseSession) -> UserResponse:
    await users.update_profile(session, user=user, display_name=body.display_name, callsign=body.callsign)
    return UserResponse.model_validate(user)


@router.put("/me/language")
async def update_language(body: LanguageUpdate, user: LockedUser) -> UserResponse:
    user.language = body.language
    return UserResponse.model_validate(user)


@router.delete("/me", status_code=204)
async def delete_account(user: LockedUser, session: DatabaseSession, context: Context, now: Now) -> None:
    await account_deletion.delete_account(session, context.adapters.file_storage, user=user, now=now)


@router.get("/me/export")
async def export_account(
    user: CurrentUser, session: DatabaseSession, context: Context, now: Now
) -> AccountExport:
    return await account_export.export_account(session, context.adapters.file_storage, user=user, now=now)


@router.put(PHOTO_UPLOAD_PATH)
async def replace_photo(
    file: UploadFile, user: LockedUser, session: DatabaseSession, context: Context
) -> UserResponse:
    await photos.replace_photo(session, context, user=user, content=await file.read())
    return UserResponse.model_validate(user)


@router.delete(PHOTO_UPLOAD_PATH)
async def delete_photo(user: LockedUser, session: DatabaseSession, context: Context) -> UserResponse:
    await photos.delete_photo(session, context.adapters.file_storage, user=user)
    return UserResponse.model_validate(user)


@router.get(
    "/users/{user_id}/photo", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}}
)
async def get_photo(
    user_id: PathId, user: CurrentUser, session: DatabaseSession, context: Context
) -> Response:
    photo = await photos.get_visible_photo(
        session, context.adapters.file_storage, viewer_id=user.id, user_id=user_id
    )
    # A new photo has a new `version` in its URL. Vary keeps a cached copy from the next user of the device.
    headers = {"Cache-Control": "private, max-age=86400", "Vary": "Authorization"}
    return Response(photo, media_type="image/jpeg", headers=headers)
