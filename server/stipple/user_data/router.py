"""Export and deletion routes."""

from fastapi import APIRouter

router = APIRouter()
