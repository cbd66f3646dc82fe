import type { ApiErrorBody } from '@inbox/core/contract/route';
import { listDeletionEffects, type AccountBusiness } from '@inbox/core/rules/account-deletion';
import type { FastifyReply } from 'fastify';
import { loadBusiness } from '../../features/sync/load-business';
import { getWorkspace } from '../../features/workspaces/workspaces';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/db/database';
import { Field } from '../../platform/pages/field';
import { sendCardPage } from '../../platform/pages/send-card-page';
import { Form } from '../components/form';
import { IconList } from '../components/icon-list';
import { generateCsrfToken } from '../csrf';
import { PATHS } from '../paths';
import type { WebUser } from '../web-sessions';
import { sendConfirmationPage } from './send-account-page';

async function findAccountBusiness(
  db: Database,
  { membership }: WebUser,
): Promise<AccountBusiness | null> {
  if (!membership) return null;
  const workspace = await getWorkspace(db, membership.workspaceId);
  const { number, address } = await loadBusiness(db, workspace);
  return { name: workspace.name, number, address, role: membership.role };
}

export async function sendDeletePage(
  { db }: ServerContext,
  reply: FastifyReply,
  user: WebUser,
  error?: ApiErrorBody,
): Promise<FastifyReply> {
  const business = await findAccountBusiness(db, user);
  return sendConfirmationPage(
    reply,
    'Delete your account?',
    <>
      <p>
        This can’t be undone.{' '}
        {business?.role === 'owner' && (
          <>
            To keep a copy, <a href={PATHS.export}>download your export</a> first.
          </>
        )}
      </p>
      <IconList icon="cross" lines={listDeletionEffects(business)} />
      <Form action={PATHS.delete} csrfToken={generateCsrfToken(reply)} error={error}>
        <Field
          label="Your password"
          name="password"
          type="password"
          autoComplete="current-password"
          error={error}
        />
        <button className="danger">Delete account</button>
      </Form>
    </>,
  );
}

export function sendDeletedPage(reply: FastifyReply): FastifyReply {
  return sendCardPage(
    reply,
    'Your account is deleted',
    <p className="secondary">You’re signed out on every device. You can close this page.</p>,
  );
}
