"""Dev-only scan routes."""

from fastapi import APIRouter

router = APIRouter()
