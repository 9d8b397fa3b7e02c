"""Appointment codes, visits, clinic items, their review, guidelines and clinic links."""
