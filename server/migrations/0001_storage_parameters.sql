-- Every row of epss_scores is rewritten daily; the free space keeps those updates heap-only.
ALTER TABLE "epss_scores" SET (fillfactor = 50);
