"""Export and deletion routes."""

from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from stipple.accounts.dependencies import CurrentProfile, InjectedAccountServices
from stipple.accounts.platform_sign_in.identities import list_identities
from stipple.core.clock import get_current_time
from stipple.core.database import DatabaseSession
from stipple.scans.dependencies import InjectedPhotoStore
from stipple.user_data.service import UserDataExport, build_export, delete_user, delete_user_history

router = APIRouter(prefix="/account")


@router.get("/export")
def export_user_data(profile: CurrentProfile, session: DatabaseSession) -> UserDataExport:
    return build_export(session, profile)


@router.delete(
    "/history",
    status_code=HTTPStatus.NO_CONTENT,
    tags=["profile", "entitlement", "scans", "productReports", "plans"],
)
def delete_history(
    profile: CurrentProfile, session: DatabaseSession, photo_store: InjectedPhotoStore
) -> None:
    """Deletes scans, product reports and plans. Used allowances stay used."""
    delete_user_history(session, profile.id, photo_store)
    profile.history_deleted_at = get_current_time()


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def delete_account(
    profile: CurrentProfile,
    session: DatabaseSession,
    photo_store: InjectedPhotoStore,
    services: InjectedAccountServices,
    background_tasks: BackgroundTasks,
) -> None:
    for identity in list_identities(session, profile.id):
        if identity.refresh_token and services.apple:
            background_tasks.add_task(services.apple.revoke_token, identity.refresh_token)
    delete_user(session, profile, photo_store, services.session_secret)
