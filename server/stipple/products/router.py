"""Product routes."""

from fastapi import APIRouter

from stipple.products.capabilities import router as capabilities_router

router = APIRouter()
router.include_router(capabilities_router)
