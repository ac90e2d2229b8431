import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy.ext.asyncio import AsyncSession

from walkie import limits
from walkie.adapters.file_storage import FileStorage
from walkie.context import AppContext
from walkie.errors import NotFoundError
from walkie.models import User
from walkie.services import images, memberships, users

# One thread, so that concurrent uploads cannot multiply the memory that decoding takes.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


def get_photo_key(user_id: str) -> str:
    # One key per user, so that replacing a photo cannot leave the previous file behind.
    return f"photos/{user_id}.jpg"


async def replace_photo(session: AsyncSession, context: AppContext, *, user: User, content: bytes) -> None:
    await context.rate_limiter.count_request(limits.PHOTO_UPLOADS_PER_USER, user.id)
    photo = await asyncio.get_running_loop().run_in_executor(
        IMAGE_EXECUTOR, images.create_profile_photo, content
    )
    await context.adapters.file_storage.write_file(get_photo_key(user.id), photo)
    user.photo_version = secrets.token_hex(6)
    await users.queue_profile_change(session, user_id=user.id)


async def delete_photo(session: AsyncSession, storage: FileStorage, *, user: User) -> None:
    await storage.delete_file(get_photo_key(user.id))
    user.photo_version = None
    await users.queue_profile_change(session, user_id=user.id)


async def find_photo(storage: FileStorage, *, user_id: str) -> bytes | None:
    try:
        return await storage.read_file(get_photo_key(user_id))
    except FileNotFoundError:
        return None


async def get_visible_photo(
    session: AsyncSession, storage: FileStorage, *, viewer_id: str, user_id: str
) -> bytes:
    """Return the photo of the viewer, or of someone who shares an organisation with them."""
    is_visible = viewer_id == user_id or await memberships.have_common_organisation(
        session, viewer_id, user_id
    )
    photo = await find_photo(storage, user_id=user_id) if is_visible else None
    if photo is None:
        raise NotFoundError(f"user {user_id} has no photo that is visible to the caller")
    return photo
