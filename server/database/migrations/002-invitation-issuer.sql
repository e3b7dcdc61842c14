-- The account that last saw an invitation's link. NULL for a community's first invitation.
ALTER TABLE members ADD COLUMN issuer_account_id TEXT;
