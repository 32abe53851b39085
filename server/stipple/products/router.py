"""Routes of product reports and AI guidance."""

from fastapi import APIRouter

from stipple.ai_guidance.router import router as ai_guidance_router
from stipple.products.report_router import router as report_router

router = APIRouter()
router.include_router(report_router)
router.include_router(ai_guidance_router)
