import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTables1799280000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE cached_cells (
        dataset text NOT NULL,
        cell_key text NOT NULL,
        fetched_at timestamptz NOT NULL,
        data json NOT NULL,
        PRIMARY KEY (dataset, cell_key)
      );
      CREATE INDEX cached_cells_fetched_at_index ON cached_cells (fetched_at);
      CREATE TABLE upstream_usage (
        day date PRIMARY KEY,
        weighted_calls numeric NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE upstream_usage, cached_cells');
  }
}
