CREATE TABLE "stored_keys" (
	"purpose" text PRIMARY KEY NOT NULL,
	"encrypted_key" text NOT NULL
);
