DROP INDEX "item_products_newest_index";--> statement-breakpoint
CREATE INDEX "item_products_severity_index" ON "item_products" USING btree ("product_id","severity","published_at","item_id");--> statement-breakpoint
CREATE INDEX "item_products_newest_index" ON "item_products" USING btree ("product_id","published_at","item_id","is_news");