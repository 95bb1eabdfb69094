import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './server/src/postgres/schema/*Tables.ts',
  out: './server/migrations',
  casing: 'snake_case',
});
