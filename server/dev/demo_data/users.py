from dev.demo_data.definitions import DemoUser

# An electrician, and the provider of most projects.
MARCO = DemoUser("marco@example.com", "Marco Ferri", phone_number="+39 02 5550 0100")
# An architect with both roles: a customer of Marco and Sara, and a provider for Luca.
GIULIA = DemoUser("giulia@example.com", "Giulia Conti")
# A customer whose notifications are disabled.
PAOLO = DemoUser("paolo@example.com", "Paolo Conti")
# A baker, and a customer only.
LUCA = DemoUser("luca@example.com", "Luca Galli")
# A gardener who uses the app in Italian.
SARA = DemoUser("sara@example.com", "Sara Villa", language="it")
# A building manager who answers from her email.
ELENA = DemoUser("elena@example.com", "Elena Riva")
# The baker's apprentice, who cannot approve.
STEFAN = DemoUser("stefan@example.com", "Ștefan Popescu")

DEMO_USERS = [MARCO, GIULIA, PAOLO, LUCA, SARA, ELENA, STEFAN]

# Invited addresses that have no account.
INVITED_EMAIL = "office@example.com"
ASKED_INVITEE_EMAIL = "anna@example.com"
UNDELIVERABLE_EMAIL = "admin@example.com"
