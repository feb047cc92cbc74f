import type { Pool } from 'pg';

/** The stand-ins keep their state here, so that it outlives a restart and processes share it. */
export async function createDevSchema(pool: Pool): Promise<void> {
  await pool.query(`
    select pg_advisory_xact_lock(7210002);
    create schema if not exists dev;
    create table if not exists dev.clock (
      id boolean primary key default true,
      setting jsonb not null
    );
    create table if not exists dev.outbox (
      id bigint generated always as identity primary key,
      message jsonb not null
    );
    create table if not exists dev.processor_methods (
      ref text primary key,
      behavior text not null
    );
    create table if not exists dev.processor_payments (
      id text primary key,
      order_no text,
      status text not null,
      amount_cents int not null,
      is_ach boolean not null,
      method_ref text,
      refusal jsonb,
      created_at timestamptz not null
    );
    create table if not exists dev.processor_refunds (
      id text primary key,
      payment_id text not null,
      amount_cents int not null,
      status text not null
    );
    create index if not exists processor_refunds_payment on dev.processor_refunds (payment_id);`);
}
