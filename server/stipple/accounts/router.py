"""Account routes."""

from fastapi import APIRouter

from stipple.accounts.profile_router import router as profile_router

router = APIRouter()
router.include_router(profile_router)
