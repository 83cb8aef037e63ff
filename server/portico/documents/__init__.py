"""Turns loaded records into files. Nothing here queries the database."""
