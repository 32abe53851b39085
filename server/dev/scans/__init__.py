"""Scan stand-ins and seed data."""
