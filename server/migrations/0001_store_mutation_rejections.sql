ALTER TABLE "applied_mutations" RENAME TO "mutation_results";--> statement-breakpoint
ALTER TABLE "mutation_results" RENAME CONSTRAINT "applied_mutations_team_id_id_pk" TO "mutation_results_team_id_id_pk";--> statement-breakpoint
ALTER TABLE "mutation_results" ADD COLUMN "error" json;
