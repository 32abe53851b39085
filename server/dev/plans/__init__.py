"""Planner stand-ins and seed data."""
