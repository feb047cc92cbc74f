DROP INDEX "payments_user_charged";--> statement-breakpoint
CREATE INDEX "payments_user_charged" ON "payments" USING btree ("user_id","charged_at","amount_cents");