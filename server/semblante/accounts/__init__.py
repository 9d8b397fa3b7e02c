"""Users, clinics, authentication, and the revision counter that orders a patient's writes."""
