"""Home products, their daily checks and the reminder settings."""
