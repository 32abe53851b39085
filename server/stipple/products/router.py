"""Routes of product reports, AI guidance and server capabilities."""

from fastapi import APIRouter

from stipple.ai_guidance.router import router as ai_guidance_router
from stipple.products.capabilities import router as capabilities_router
from stipple.products.report_router import router as report_router

router = APIRouter()
router.include_router(capabilities_router)
router.include_router(report_router)
router.include_router(ai_guidance_router)
