"""Photos of applications. Their metadata is synced, and their bytes have their own routes."""
