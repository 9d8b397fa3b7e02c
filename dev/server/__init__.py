"""The development server: the real Flask application with a fake mailbox, a movable clock and sample data."""
