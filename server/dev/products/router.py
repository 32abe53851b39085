"""Dev-only product routes."""

from fastapi import APIRouter

router = APIRouter()
