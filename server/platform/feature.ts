import type { FastifyInstance } from 'fastify';
import type { BoundRoute } from './http/bind-routes';
import type { BoundJob } from './jobs/jobs';

/** What a feature directory contributes to the server. */
export interface Feature {
  routes?: BoundRoute[];
  jobs?: BoundJob[];
  /** Adds routes outside the JSON contract (pages, bytes, callbacks) in their own Fastify scope. */
  registerHttp?: (scope: FastifyInstance) => Promise<void> | void;
  /** Starts listeners after migrations, and returns the ports that they bound, by name. */
  start?: () => Promise<Record<string, number>>;
  stop?: () => Promise<void>;
}
